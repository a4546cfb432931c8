import { Router } from 'express';
import { z } from 'zod';
import { runContentTransaction } from '../../content/content.queries.js';
import { positionSchema } from '../../content/fields.schema.js';
import { savePin } from '../../course/course.queries.js';
import { createPinSchema } from '../../course/course.schema.js';
import { DEPTH_BY_PRESET, isNearGreen, locatePresetPin } from '../../course/pinPlacement.js';
import { parseInput } from '../../http/parseInput.js';
import { Problem } from '../../http/problem.js';
import { createEditor } from '../forms/editor.js';
import { parsePosition } from '../forms/fieldTypes.js';
import { redirectWithNotice, renderPage } from '../renderPage.js';
import { listPinRows } from './pinRows.js';
import { pinSheetEditor } from './pinSheet.editor.js';

const pinFormSchema = z.object({
  placement: z.enum([...Object.keys(DEPTH_BY_PRESET), 'position', 'none']).default('position'),
  position: z.string().transform(parsePosition).pipe(positionSchema).catch(null),
  previousPin: z.string().default(''),
});

function resolvePosition({ number, green }, { placement, position }) {
  if (placement === 'none') return null;
  if (placement !== 'position') return locatePresetPin(green, placement);
  if (!position || !isNearGreen(green, position)) {
    throw new Problem('invalid_input', `Not saved: your position is not on green ${number}.`);
  }
  return position;
}

async function placePin(tx, holeNumber, form, { timeZone, now }) {
  const row = (await listPinRows(tx, now)).find(({ number }) => number === holeNumber);
  if (!row) throw new Problem('not_found');
  if (row.pinText !== '' && row.pinText !== form.previousPin) {
    throw new Problem(
      'edit_conflict',
      'Someone else has just set this pin. Choose again to change it.',
    );
  }
  const pinSchema = createPinSchema({ timeZone, now }).nullable();
  await savePin(tx, holeNumber, pinSchema.parse(resolvePosition(row, form)));
}

export function createPinsRouter(dependencies) {
  const { db } = dependencies;
  const router = Router();

  async function renderPins(response, refusal) {
    renderPage(response, 'pins/pins', {
      rows: await listPinRows(db, response.locals.now),
      refusal,
    });
  }

  router.all('/sheet', createEditor(dependencies, pinSheetEditor));
  // A refused POST leaves the browser at /:number, so that path can be opened too.
  router.get(['/', '/:number'], (request, response) => renderPins(response));

  router.post('/:number', async (request, response) => {
    const { club, now } = response.locals;
    const holeNumber = Number(request.params.number);
    const form = parseInput(pinFormSchema, request.body);
    try {
      await runContentTransaction(db, (tx) =>
        placePin(tx, holeNumber, form, { timeZone: club.timeZone, now }),
      );
    } catch (error) {
      if (!['invalid_input', 'edit_conflict'].includes(error.code)) throw error;
      return renderPins(response.status(error.status), { holeNumber, message: error.message });
    }
    const notice = `Pin ${holeNumber} ${form.placement === 'none' ? 'cleared' : 'set'}`;
    redirectWithNotice(response, `${request.baseUrl}#hole-${holeNumber}`, notice);
  });
  return router;
}
