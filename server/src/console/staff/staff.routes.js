import { Router } from 'express';
import { runContentTransaction } from '../../content/content.queries.js';
import { Problem } from '../../http/problem.js';
import { createEditor } from '../forms/editor.js';
import { redirectWithNotice, renderPage } from '../renderPage.js';
import { newStaffEditor, staffEditor } from './staff.editor.js';
import { deleteStaff, findStaff, listStaff } from './staff.queries.js';

export function createStaffRouter(dependencies) {
  const { db, settings } = dependencies;
  const router = Router();

  router.get('/', async (request, response) => {
    const consoleUrl = `${settings.publicUrl}/console`;
    renderPage(response, 'staff/staffList', { members: await listStaff(db), consoleUrl });
  });

  router.all('/new', createEditor(dependencies, newStaffEditor));
  router.all('/:id/edit', createEditor(dependencies, staffEditor));

  router.post('/:id/delete', async (request, response) => {
    await runContentTransaction(db, async (tx) => {
      await deleteStaff(tx, request.params.id);
      // The remover must remain, so the list never empties even if two remove each other at once.
      if (!(await findStaff(tx, response.locals.staff.id))) {
        throw new Problem('invalid_input', 'You cannot remove yourself. Ask a colleague to do it.');
      }
    });
    redirectWithNotice(response, request.baseUrl, 'Removed from the staff list');
  });
  return router;
}
