// Renders each image that the demo club refers to: node dev/art/renderDemoImages.js
import { basename, join } from 'node:path';
import { buildDemoContent } from '../demo/content.js';
import { renderIllustration } from './renderSvg.js';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../demo/media');

const { club, promotions, events, restaurants } = buildDemoContent(Date.now());
for (const { imageUrl } of [club, ...promotions, ...events, ...restaurants]) {
  await renderIllustration(basename(imageUrl, '.png'), OUTPUT_DIRECTORY);
}
