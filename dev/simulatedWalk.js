import { createLocalProjection } from '../common/geometry.js';
import { isHoleMapped } from '../src/golf/course/distances.js';
import { buildHoleLayout } from '../src/golf/course/holeLayout.js';
import { findPointAlong, measureLine } from '../src/golf/course/plane.js';
import { createLocationStandIn } from './standIns/location.js';

// About three times a real walk, so that a hole takes a minute and a half.
export const WALK_METRES_PER_SECOND = 4;
const FIX_INTERVAL_MS = 1000;

function listLineOfPlayPositions(hole) {
  const { frame, lineOfPlay } = buildHoleLayout(hole);
  return lineOfPlay.map(frame.toPosition);
}

/** Returns `findPosition(metres)` for a loop of every line of play, from `firstHoleNumber`. */
function createRoute(holes, firstHoleNumber) {
  const positions = [
    ...holes.filter(({ number }) => number >= firstHoleNumber),
    ...holes.filter(({ number }) => number < firstHoleNumber),
  ]
    .filter(isHoleMapped)
    .flatMap(listLineOfPlayPositions);
  if (positions.length === 0) throw new Error('The simulated walk needs a mapped hole.');

  const { toPoint, toPosition } = createLocalProjection(positions[0]);
  const loop = [...positions, positions[0]].map(toPoint);
  const loopLength = measureLine(loop);
  return (metres) => toPosition(findPointAlong(loop, metres % loopLength));
}

/** A location capability that leaves the tee of hole `walk` when its position is first watched. */
export function createSimulatedWalk({ walk }, { clubService }) {
  let findPosition;
  let startedAt;

  async function watchPosition(onFix) {
    findPosition ??= createRoute(await clubService.getContent('holes'), Number(walk));
    startedAt ??= Date.now();

    function emitFix() {
      const timestamp = Date.now();
      const metres = ((timestamp - startedAt) / 1000) * WALK_METRES_PER_SECOND;
      onFix({ ...findPosition(metres), accuracyMetres: 3, timestamp });
    }
    emitFix();
    const timer = setInterval(emitFix, FIX_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  return { ...createLocationStandIn(), watchPosition };
}
