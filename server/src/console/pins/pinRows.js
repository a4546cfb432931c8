import { getPinsByHole, listHoles } from '../../course/course.queries.js';
import { findPreset, measureGreenDepth, measurePin } from '../../course/pinPlacement.js';
import { formatPosition } from '../forms/fieldTypes.js';

const NO_PIN = { pinText: '', yardsOn: null, yardsLeft: null, yardsRight: null };

function describePin(green, pin) {
  const { yardsOn, yardsRight } = measurePin(green, pin);
  return {
    pinText: formatPosition(pin),
    preset: findPreset(green, yardsOn),
    yardsOn,
    yardsLeft: yardsRight < 0 ? -yardsRight : null,
    yardsRight: yardsRight > 0 ? yardsRight : null,
  };
}

/** Today's pin sheet: a row for each hole whose green is mapped. */
export async function listPinRows(db, now) {
  const pinsByHole = await getPinsByHole(db, now);
  const mappedHoles = (await listHoles(db)).filter(({ green }) => green);
  return mappedHoles.map(({ number, green }) => ({
    number,
    green,
    greenDepth: Math.round(measureGreenDepth(green)),
    ...(pinsByHole.has(number) ? describePin(green, pinsByHole.get(number)) : NO_PIN),
  }));
}
