import { hash } from 'node:crypto';
import { runContentTransaction } from '../../content/content.queries.js';
import { Problem } from '../../http/problem.js';
import { ImportError, limitMessages } from '../../imports/report.js';
import { redirectWithNotice, renderPage } from '../renderPage.js';
import { createFormReader } from './choices.js';
import { deleteDraft, findDraft } from './drafts.queries.js';
import { buildImportPath } from './uploadPage.js';

const EXPIRED_NOTICE = 'That preview has been published already, or is more than a day old.';

/** Shows a draft's preview with the editor's choices, and publishes exactly what was shown. */
export function createPreviewHandler({ db, clock }, importer) {
  const { kind } = importer;

  async function buildPage(client, request, form) {
    const stored = await importer.load(client, request.query);
    const draft = await findDraft(client, { id: request.params.id, kind }, clock.now());
    if (!draft) return undefined;
    try {
      const preview = await importer.preview(draft.content, form, stored);
      // It differs if the choices or the stored content have changed since the page was shown.
      const fingerprint = hash('sha256', JSON.stringify([stored, preview.changes]));
      return { ...importer.describePage(stored), kind, draft, preview, fingerprint };
    } catch (error) {
      throw error instanceof ImportError ? new Problem('invalid_input', error.message) : error;
    }
  }

  async function publishDraft(tx, request, form) {
    const page = await buildPage(tx, request, form);
    if (!page) return undefined;
    if (page.preview.errors.length > 0) return { ...page, status: 422 };
    if (page.fingerprint !== form.getText('fingerprint')) {
      return { ...page, status: 409, isOutdated: true };
    }
    await deleteDraft(tx, page.draft.id);
    return {
      ...page,
      successNotice: await importer.publish(tx, page.preview.changes, clock.now()),
    };
  }

  return async function handlePreview(request, response) {
    const form = createFormReader(request.method === 'POST' ? request.body : {});
    const page = form.getText('publish')
      ? await runContentTransaction(db, (tx) => publishDraft(tx, request, form))
      : await buildPage(db, request, form);

    if (!page) {
      redirectWithNotice(response, buildImportPath(request, kind), EXPIRED_NOTICE, 'danger');
    } else if (page.successNotice) {
      redirectWithNotice(response, page.backLink.path, page.successNotice);
    } else {
      renderPage(response.status(page.status ?? 200), 'imports/preview', {
        ...page,
        uploadPath: buildImportPath(request, kind),
        limitMessages,
      });
    }
  };
}
