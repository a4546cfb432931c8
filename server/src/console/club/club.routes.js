import { Router } from 'express';
import { saveCourseStatus } from '../../club/club.queries.js';
import { runContentTransaction } from '../../content/content.queries.js';
import { createEditor } from '../forms/editor.js';
import { redirectWithNotice } from '../renderPage.js';
import { clubEditor } from './club.editor.js';
import { courseStatusEditor } from './courseStatus.editor.js';

export function createClubRouter(dependencies) {
  const router = Router();
  router.all('/club', createEditor(dependencies, clubEditor));
  router.all('/status', createEditor(dependencies, courseStatusEditor));

  router.post('/status/delete', async (request, response) => {
    await runContentTransaction(dependencies.db, (tx) => saveCourseStatus(tx, null));
    redirectWithNotice(response, '/console', 'Course status withdrawn');
  });
  return router;
}
