import { Router } from 'express';
import { runContentTransaction } from '../../content/content.queries.js';
import { deleteTeeRatings, listHoles, saveHoleCard } from '../../course/course.queries.js';
import { listTees } from '../../course/course.service.js';
import { isScorecardComplete, sumTeeLengths } from '../../course/scorecardRules.js';
import { removeTee } from '../../course/teeColumns.js';
import { teeNameSchema } from '../../course/tees.schema.js';
import { parseInput } from '../../http/parseInput.js';
import { createEditor } from '../forms/editor.js';
import { redirectWithNotice, renderPage } from '../renderPage.js';
import { holeEditor } from './hole.editor.js';
import { scorecardEditor } from './scorecard.editor.js';
import { teeEditor } from './tee.editor.js';

export function createCourseRouter(dependencies) {
  const { db } = dependencies;
  const router = Router();

  router.get('/', async (request, response) => {
    const holes = await listHoles(db);
    renderPage(response, 'course/course', {
      holes,
      tees: await listTees(db),
      isPublished: isScorecardComplete(holes),
      sumTeeLengths,
    });
  });

  router.all('/scorecard', createEditor(dependencies, scorecardEditor));
  router.all('/holes/:number', createEditor(dependencies, holeEditor));
  // A tee's name is free text, so it is in the query and not in the path.
  router.all('/tee', createEditor(dependencies, teeEditor));

  router.post('/tee/delete', async (request, response) => {
    const teeName = parseInput(teeNameSchema, request.query.name);
    await runContentTransaction(db, async (tx) => {
      for (const hole of await listHoles(tx)) await saveHoleCard(tx, removeTee(hole, teeName));
      await deleteTeeRatings(tx, teeName);
    });
    redirectWithNotice(response, request.baseUrl, `The ${teeName} tees are deleted`);
  });
  return router;
}
