import { once } from 'node:events';
import { join } from 'node:path';
import express from 'express';
import { launchChromium } from '../chromium.js';

const PROJECT_DIRECTORY = join(import.meta.dirname, '../..');
const SERVED_PATHS = ['/dev/flyovers/scene', '/dev/demo/course', '/node_modules/three'];
// Software WebGL gives the same frames with or without a GPU.
const CHROMIUM_ARGS = ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'];

async function startModuleServer() {
  const app = express();
  for (const path of SERVED_PATHS) app.use(path, express.static(join(PROJECT_DIRECTORY, path)));
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

/** Runs scene/ in headless Chromium. `renderFrame` takes a progress in [0, 1] and returns a JPEG. */
export async function startSceneRenderer() {
  const browser = await launchChromium(CHROMIUM_ARGS);
  const server = await startModuleServer();
  const page = await browser.newPage();
  let flyoverHandle;

  return {
    async loadHole(holeNumber) {
      await page.goto(`http://127.0.0.1:${server.address().port}/dev/flyovers/scene/`);
      flyoverHandle = await page.evaluateHandle(
        (number) => window.createFlyover(number),
        holeNumber,
      );
    },
    async renderFrame(progress) {
      const dataUrl = await flyoverHandle.evaluate(
        (flyover, value) => flyover.renderFrame(value),
        progress,
      );
      return Buffer.from(dataUrl.split(',')[1], 'base64');
    },
    async stop() {
      await browser.close();
      server.close();
    },
  };
}
