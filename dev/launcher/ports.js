import getPort from 'get-port';
import { SetupError } from '../setupError.js';

/** The port in the environment `variable`, or `defaultPort`, once it is known to be free. */
export async function requireFreePort(variable, defaultPort) {
  const port = Number(process.env[variable] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new SetupError(`${variable} must be a port number, not "${process.env[variable]}".`);
  }
  const freePort = await getPort({ port });
  if (freePort !== port) {
    throw new SetupError(
      `Port ${port} is in use. Stop the program that has it, or set ${variable}=${freePort} in .env.`,
    );
  }
  return port;
}
