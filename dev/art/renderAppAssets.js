// Renders assets/ from the SVG sources: node dev/art/renderAppAssets.js
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { renderIllustration, renderSvg, SOURCE_DIRECTORY } from './renderSvg.js';

const ASSETS_DIRECTORY = join(import.meta.dirname, '../../assets');
const ILLUSTRATION_NAMES = ['bag', 'club', 'dunes', 'dusk', 'hut', 'photo', 'table'];
const ICON_SIZE = 1024;
// Android masks an adaptive icon to the middle two thirds.
const MARK_PADDING = 170;

for (const name of ILLUSTRATION_NAMES) {
  await renderIllustration(name, join(ASSETS_DIRECTORY, 'illustrations'));
}

const markSvg = await readFile(join(SOURCE_DIRECTORY, 'mark.svg'), 'utf8');
await renderSvg(Buffer.from(markSvg), ICON_SIZE)
  .removeAlpha()
  .toFile(join(ASSETS_DIRECTORY, 'icon.png'));

const markWithoutBackground = Buffer.from(markSvg.replace(/<rect[^>]+>/, ''));
const padding = {
  top: MARK_PADDING,
  right: MARK_PADDING,
  bottom: MARK_PADDING,
  left: MARK_PADDING,
};
await renderSvg(markWithoutBackground, ICON_SIZE - 2 * MARK_PADDING)
  .extend({ ...padding, background: 'transparent' })
  .toFile(join(ASSETS_DIRECTORY, 'mark.png'));
