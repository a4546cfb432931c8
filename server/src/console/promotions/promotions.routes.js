import { Router } from 'express';
import { runContentTransaction } from '../../content/content.queries.js';
import { getPromotionPhase } from '../../promotions/promotionPhase.js';
import { deletePromotion, listPromotions } from '../../promotions/promotions.queries.js';
import { createEditor } from '../forms/editor.js';
import { redirectWithNotice, renderPage } from '../renderPage.js';
import { promotionEditor } from './promotion.editor.js';

export function createPromotionsRouter(dependencies) {
  const { db } = dependencies;
  const router = Router();

  router.get('/', async (request, response) => {
    const { now } = response.locals;
    const promotions = await listPromotions(db);
    const listByPhase = (phase) =>
      promotions.filter((promotion) => getPromotionPhase(promotion, now) === phase);
    const groups = [
      { title: 'In the app now', promotions: listByPhase('current') },
      { title: 'Starting later', promotions: listByPhase('future') },
      { title: 'Ended', promotions: listByPhase('ended').reverse() },
    ];
    renderPage(response, 'promotions/promotionList', {
      groups: groups.filter((group) => group.promotions.length > 0),
    });
  });

  router.all(['/new', '/:id/edit'], createEditor(dependencies, promotionEditor));

  router.post('/:id/delete', async (request, response) => {
    await runContentTransaction(db, (tx) => deletePromotion(tx, request.params.id));
    redirectWithNotice(response, request.baseUrl, 'Promotion deleted');
  });
  return router;
}
