// Renders the demo club's flyovers and posters: node dev/flyovers/renderFlyovers.js [HOLE_NUMBER…]
// Needs Chromium and ffmpeg.
import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { getFlyoverPaths } from '../demo/course/flyovers.js';
import { buildScorecard } from '../demo/course/scorecard.js';
import { encodeVideo } from './encodeVideo.js';
import { startSceneRenderer } from './sceneRenderer.js';

const DEMO_DIRECTORY = join(import.meta.dirname, '../demo');
const FRAME_RATE = 24;
const FRAME_COUNT = 8 * FRAME_RATE;
const POSTER_PROGRESS = 0.85;

async function* generateFrames(renderer) {
  for (let index = 0; index < FRAME_COUNT; index += 1) {
    yield await renderer.renderFrame(index / (FRAME_COUNT - 1));
  }
}

async function renderFlyover(renderer, holeNumber) {
  const { flyoverUrl, flyoverPosterUrl } = getFlyoverPaths(holeNumber);
  const outputPath = join(DEMO_DIRECTORY, flyoverUrl);
  await mkdir(dirname(outputPath), { recursive: true });
  await renderer.loadHole(holeNumber);
  await encodeVideo(generateFrames(renderer), { frameRate: FRAME_RATE, outputPath });
  await sharp(await renderer.renderFrame(POSTER_PROGRESS))
    .jpeg({ quality: 80, mozjpeg: true })
    .toFile(join(DEMO_DIRECTORY, flyoverPosterUrl));
  console.log(`Rendered ${flyoverUrl}`);
}

function parseHoleNumbers(args) {
  const validNumbers = buildScorecard()
    .map((hole) => hole.number)
    .filter((number) => getFlyoverPaths(number).flyoverUrl);
  const invalidArg = args.find((arg) => !validNumbers.includes(Number(arg)));
  if (invalidArg !== undefined) {
    throw new Error(`HOLE_NUMBER must be one of ${validNumbers.join(', ')}; got "${invalidArg}".`);
  }
  return args.length > 0 ? args.map(Number) : validNumbers;
}

const holeNumbers = parseHoleNumbers(process.argv.slice(2));
const renderer = await startSceneRenderer();
try {
  for (const holeNumber of holeNumbers) await renderFlyover(renderer, holeNumber);
} finally {
  await renderer.stop();
}
