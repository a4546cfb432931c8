import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Router } from 'express';
import { z } from 'zod';
import { IMAGE_WIDTHS } from '../../../common/limits.js';
import { parseInput } from '../http/parseInput.js';
import { Problem } from '../http/problem.js';
import { createRenditionCache } from './images.js';
import { STORED_NAME_PATTERN } from './mediaFiles.js';

// Precondition Failed and Range Not Satisfiable: the headers that sendFile has set are the answer.
const HEADER_ONLY_STATUSES = [412, 416];

const querySchema = z.object({ w: z.coerce.number().int().positive().optional() });

/** Rounding up bounds the number of renditions that a client can make the service store. */
const roundUpWidth = (width) => IMAGE_WIDTHS.find((step) => step >= width) ?? IMAGE_WIDTHS.at(-1);

export function createMediaRouter({ settings: { mediaDirectory } }) {
  const getRendition = createRenditionCache(mediaDirectory);
  const sendOptions = { root: mediaDirectory, maxAge: '1y', immutable: true };

  return Router().get('/:fileName', async (request, response, next) => {
    const { fileName } = request.params;
    if (!STORED_NAME_PATTERN.test(fileName) || !existsSync(join(mediaDirectory, fileName))) {
      throw new Problem('not_found', 'No media file has that name');
    }
    const { w: width } = parseInput(querySchema, request.query);
    const isResized = width !== undefined && fileName.endsWith('.webp');
    const path = isResized ? await getRendition(fileName, roundUpWidth(width)) : fileName;
    response.sendFile(path, sendOptions, (error) => {
      // A video player aborts its request whenever it seeks.
      if (!error || error.code === 'ECONNABORTED' || response.headersSent) return;
      if (HEADER_ONLY_STATUSES.includes(error.status)) response.status(error.status).end();
      else next(error);
    });
  });
}
