const SHUTDOWN_TIMEOUT_MS = 5000;
const IDLE_CHECK_INTERVAL_MS = 20;

/** Stops accepting connections, and gives requests in progress SHUTDOWN_TIMEOUT_MS to finish. */
export async function closeServer(server) {
  // close() ends only the keep-alive connections that are idle at the moment it is called.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}
