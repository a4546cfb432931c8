import { readFile } from 'node:fs/promises';
import { ImportError } from '../../imports/report.js';
import { cleanText } from '../../imports/text.js';
import { describeSizeLimit } from '../../media/mediaFiles.js';
import { MAX_BYTES_BY_INPUT } from '../forms/uploadStorage.js';
import { renderPage } from '../renderPage.js';
import { createFormReader } from './choices.js';
import { insertDraft } from './drafts.queries.js';

/** A path in this router that keeps the request's query, which names a menu's restaurant. */
export function buildImportPath({ baseUrl, query }, ...segments) {
  const search = new URLSearchParams(query).toString();
  return [baseUrl, ...segments].join('/') + (search && `?${search}`);
}

async function readSource(upload, pastedText) {
  if (upload?.error) throw new ImportError(upload.error);
  if (upload) {
    return { sourceName: cleanText(upload.originalName), content: await readFile(upload.path) };
  }
  if (!pastedText.trim()) throw new ImportError('Choose a file first.');
  return { sourceName: 'Pasted cells', content: Buffer.from(pastedText) };
}

/** Shows the upload form, and turns a readable file into a draft to preview. */
export function createUploadHandler({ db, clock }, importer) {
  const { kind, inputName } = importer;
  const maxBytes = MAX_BYTES_BY_INPUT[inputName];
  const input = { kind, inputName, maxBytes, limitMessage: describeSizeLimit(maxBytes) };

  return async function handleUpload(request, response) {
    const stored = await importer.load(db, request.query);
    const page = { ...importer.describePage(stored), ...input, values: {}, errors: {} };
    if (request.method !== 'POST') return renderPage(response, 'imports/upload', page);

    const upload = request.uploads[inputName];
    const pastedText = createFormReader(request.body).getText('pastedText') ?? '';
    try {
      const source = await readSource(upload, pastedText);
      // Throws for a file that no choice in the preview could make readable.
      await importer.preview(source.content, createFormReader(), stored);
      const id = await insertDraft(db, { kind, ...source }, clock.now());
      response.redirect(303, buildImportPath(request, kind, id));
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      const fieldName = !upload && pastedText.trim() ? 'pastedText' : inputName;
      const rejection = { values: { pastedText }, errors: { [fieldName]: error.message } };
      renderPage(response.status(422), 'imports/upload', { ...page, ...rejection });
    }
  };
}
