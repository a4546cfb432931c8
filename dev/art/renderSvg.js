import { join } from 'node:path';
import sharp from 'sharp';

export const SOURCE_DIRECTORY = join(import.meta.dirname, 'source');
const ILLUSTRATION_WIDTH = 1600;

export const renderSvg = (source, width) => sharp(source, { density: 1200 }).resize({ width });

/** Renders source/`name`.svg to `name`.png in `outputDirectory`. */
export const renderIllustration = (name, outputDirectory) =>
  renderSvg(join(SOURCE_DIRECTORY, `${name}.svg`), ILLUSTRATION_WIDTH)
    .png({ palette: true })
    .toFile(join(outputDirectory, `${name}.png`));
