import {
  listHoles,
  saveHoleCard,
  saveHoleDetails,
  saveHoleMap,
  savePin,
} from '../course/course.queries.js';
import { createHoleSchema } from '../course/course.schema.js';
import { findScorecardIssues } from '../course/scorecardRules.js';
import { describeRecord } from './loadErrors.js';
import { parseRecord } from './parseRecord.js';

/** Checks the course as it would stand: `holes`, then the stored holes that they do not replace. */
function findCourseErrors(holes, storedHoles) {
  const loadedNumbers = new Set(holes.map(({ number }) => number));
  const keptHoles = storedHoles.filter(
    ({ number, par }) => par !== null && !loadedNumbers.has(number),
  );
  return findScorecardIssues([...holes, ...keptHoles]).map(({ path, message }) => {
    const [index, ...fieldPath] = path;
    const record = holes[index] ? describeRecord('holes', index, holes[index]) : 'holes';
    return { record, field: fieldPath.join('.'), message };
  });
}

export async function loadHoles(context, inputs) {
  if (inputs.length === 0) return;
  const { tx } = context;
  const storedHoles = await listHoles(tx);
  const schema = createHoleSchema(context);
  const holes = [];
  for (const [index, input] of inputs.entries()) {
    const stored = storedHoles.find(({ number }) => number === input.number);
    const record = describeRecord('holes', index, input);
    holes.push(await parseRecord(context, record, schema, { ...stored, ...input }));
  }
  if (holes.includes(undefined)) return;
  context.errors.push(...findCourseErrors(holes, storedHoles));

  for (const [index, hole] of holes.entries()) {
    await saveHoleCard(tx, hole);
    await saveHoleMap(tx, hole);
    await saveHoleDetails(tx, hole);
    if (inputs[index].pin !== undefined) await savePin(tx, hole.number, hole.pin);
  }
}
