import { Router } from 'express';
import { courseImporter } from './course.importer.js';
import { menuImporter } from './menu.importer.js';
import { createPreviewHandler } from './previewPage.js';
import { scorecardImporter } from './scorecard.importer.js';
import { createUploadHandler } from './uploadPage.js';

/**
 * An importer has a `kind`, the `inputName` of its file, and:
 *
 * - `load(db, query)`: resolves to `stored`, the content that the import would change.
 * - `describePage(stored)`: returns `{ title, backLink, publishLabel }`.
 * - `preview(bytes, form, stored)`: resolves to `{ errors, warnings, choices, stats, changes }`
 *   and what `{kind}Result.eta` draws. `changes` is everything that publishing writes.
 * - `publish(tx, changes, now)`: resolves to the notice for the next page.
 */
const IMPORTERS = [scorecardImporter, menuImporter, courseImporter];

export function createImportsRouter(dependencies) {
  const router = Router();
  for (const importer of IMPORTERS) {
    router.all(`/${importer.kind}`, createUploadHandler(dependencies, importer));
    router.all(`/${importer.kind}/:id`, createPreviewHandler(dependencies, importer));
  }
  return router;
}
