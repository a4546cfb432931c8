import { EventEmitter } from 'node:events';
import pg from 'pg';

const RECONNECT_DELAY_MS = 500;
const CONNECT_TIMEOUT_MS = 5000;

/**
 * Holds a LISTEN connection. Emits 'change' with a table name after each commit that
 * touches it, and 'reset' whenever notifications may have been missed.
 */
export class ChangeListener extends EventEmitter {
  isListening = false;
  #databaseUrl;
  #logger;
  #client;
  #reconnectTimer;
  #isClosed = false;

  constructor({ databaseUrl, logger }) {
    super();
    this.#databaseUrl = databaseUrl;
    this.#logger = logger;
  }

  async connect() {
    const client = new pg.Client({
      connectionString: this.#databaseUrl,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
    });
    this.#client = client;
    client.on('notification', ({ payload }) => this.emit('change', payload));
    client.on('error', (error) => this.#scheduleReconnect(client, error));
    try {
      await client.connect();
      await client.query('LISTEN table_changed');
      this.isListening = true;
      this.emit('reset');
    } catch (error) {
      this.#scheduleReconnect(client, error);
    }
  }

  async close() {
    this.#isClosed = true;
    clearTimeout(this.#reconnectTimer);
    await this.#client?.end();
  }

  #scheduleReconnect(client, error) {
    if (this.#isClosed || client !== this.#client) return;
    this.#logger.warn(`LISTEN connection lost: ${error.message}`);
    this.#client = undefined;
    this.isListening = false;
    this.emit('reset');
    client.end();
    this.#reconnectTimer = setTimeout(() => this.connect(), RECONNECT_DELAY_MS);
  }
}
