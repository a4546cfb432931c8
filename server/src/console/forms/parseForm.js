import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { finished } from 'node:stream';
import express from 'express';
import multer from 'multer';
import { LIMITS } from '../../../../common/limits.js';
import { Problem } from '../../http/problem.js';
import { formatMegabytes } from '../../media/mediaFiles.js';
import { createUploadStorage, MAX_BYTES_BY_INPUT } from './uploadStorage.js';

// The largest field holds cells pasted from a spreadsheet.
const MAX_FIELD_BYTES = LIMITS.spreadsheetBytes;
const MAX_FIELD_COUNT = 1000;
// The largest form has a flyover, its poster and some text.
const MAX_BODY_BYTES = LIMITS.videoBytes + LIMITS.imageBytes + LIMITS.jsonBodyBytes;

const TOO_LARGE_MESSAGE =
  `A video can be up to ${formatMegabytes(LIMITS.videoBytes)}, ` +
  `a picture or course map ${formatMegabytes(LIMITS.imageBytes)} ` +
  `and a spreadsheet ${formatMegabytes(LIMITS.spreadsheetBytes)}.`;

function rejectOversizedBody(request, response, next) {
  if (Number(request.get('Content-Length')) > MAX_BODY_BYTES) {
    response.set('Connection', 'close');
    throw new Problem('payload_too_large', TOO_LARGE_MESSAGE);
  }
  next();
}

/** A failed system call is the server's fault. Any other multer error is the request's. */
function translateUploadError(error) {
  if (error.syscall) return error;
  if (error.code !== 'LIMIT_FIELD_VALUE') return new Problem('malformed_request', error.message);
  const limitText = formatMegabytes(MAX_FIELD_BYTES);
  return new Problem('payload_too_large', `The text is larger than the limit of ${limitText}.`);
}

function exposeUploads(request, response, next) {
  const files = Object.values(request.files ?? {}).flat();
  request.body ??= {};
  request.uploads = Object.fromEntries(
    files.map(({ fieldname, originalname, path, error }) => [
      fieldname,
      { path, originalName: originalname, error },
    ]),
  );
  finished(response, () => Promise.allSettled(files.map(({ path }) => rm(path))));
  next();
}

/**
 * Middleware that parses a form into `request.body`, and its files into `request.uploads` as
 * `{ path, originalName, error? }` by input name. The files are deleted after the response.
 */
export function createFormParser({ mediaDirectory }) {
  const parseMultipart = multer({
    storage: createUploadStorage(join(mediaDirectory, 'uploads')),
    defParamCharset: 'utf8',
    limits: { fieldSize: MAX_FIELD_BYTES, fields: MAX_FIELD_COUNT, fieldNestingDepth: 0 },
  }).fields(Object.keys(MAX_BYTES_BY_INPUT).map((name) => ({ name, maxCount: 1 })));

  return [
    rejectOversizedBody,
    express.urlencoded({ limit: MAX_FIELD_BYTES, parameterLimit: MAX_FIELD_COUNT }),
    (request, response, next) =>
      parseMultipart(request, response, (error) => next(error && translateUploadError(error))),
    exposeUploads,
  ];
}
