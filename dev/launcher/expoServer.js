import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, PROJECT_ROOT } from '../expoCli.js';
import { SetupError } from '../setupError.js';

const POLL_INTERVAL_MS = 250;

/** Starts Expo on the dev entry, which reads `devOptions` through dev/devOptions.js. */
export function startExpoServer({ port, devOptions }) {
  const child = spawn(process.execPath, [EXPO_CLI_PATH, 'start', 'dev', '--port', String(port)], {
    cwd: PROJECT_ROOT,
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      // Metro cannot serve a lazy chunk from outside its project root, which is dev/.
      EXPO_NO_METRO_LAZY: '1',
      EXPO_PUBLIC_DEV_OPTIONS: JSON.stringify(devOptions),
    },
    // Without a terminal of its own, Expo neither clears the screen nor takes over Ctrl-C.
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  child.stdout.pipe(process.stdout);
  const exit = once(child, 'exit');
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  async function waitForExit() {
    const [exitCode] = await exit;
    if (exitCode) throw new SetupError(`Expo exited with code ${exitCode}; its output is above.`);
  }

  return {
    waitForExit,
    async waitUntilReady() {
      while (isRunning()) {
        const response = await fetch(`http://127.0.0.1:${port}/status`).catch(() => null);
        if (response?.ok) return;
        await sleep(POLL_INTERVAL_MS);
      }
      await waitForExit();
    },
    stop() {
      child.kill();
      return exit;
    },
  };
}
