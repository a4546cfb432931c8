import { Router } from 'express';
import { runContentTransaction } from '../../content/content.queries.js';
import { deleteTip, listTips } from '../../course/tips.queries.js';
import { createEditor } from '../forms/editor.js';
import { redirectWithNotice, renderPage } from '../renderPage.js';
import { tipEditor } from './tip.editor.js';

export function createTipsRouter(dependencies) {
  const { db } = dependencies;
  const router = Router();

  router.get('/', async (request, response) => {
    renderPage(response, 'tips/tipList', { tips: await listTips(db) });
  });

  router.all(['/new', '/:id/edit'], createEditor(dependencies, tipEditor));

  router.post('/:id/delete', async (request, response) => {
    await runContentTransaction(db, (tx) => deleteTip(tx, request.params.id));
    redirectWithNotice(response, request.baseUrl, 'Tip deleted');
  });
  return router;
}
