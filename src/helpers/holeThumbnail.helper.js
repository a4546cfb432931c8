import { buildHoleLayout } from '../golf/course/holeLayout.js';
import { findBounds, getBoxCentre, sampleLine } from '../golf/course/plane.js';
import { buildAreaPath, buildCurvePath, buildDotPath } from './svgPath.helper.js';

export const THUMBNAIL_SIZE = 64;

const HOLE_BOX = { width: 22, height: 41, centre: { x: 32, y: 34.5 } };
// At true scale a fairway would be 4 points wide, so widths are exaggerated.
const MAX_HORIZONTAL_SCALE = 0.42;

/** An emblem of a mapped hole in a THUMBNAIL_SIZE square: its bend, bunkers and water. */
export function buildThumbnail(hole) {
  const layout = buildHoleLayout(hole);
  const bounds = findBounds(layout.lineOfPlay);
  const centre = getBoxCentre(bounds);
  const xScale = Math.min(MAX_HORIZONTAL_SCALE, HOLE_BOX.width / bounds.width);
  const yScale = HOLE_BOX.height / Math.max(1, bounds.height);
  const scalePoint = ({ x, y }) => ({
    x: HOLE_BOX.centre.x + (x - centre.x) * xScale,
    y: HOLE_BOX.centre.y + (y - centre.y) * yScale,
  });
  const scaleLine = (line) => line.map(scalePoint);

  const centreLine = sampleLine(scaleLine(layout.lineOfPlay), 5);
  const bunkers = layout.hazards.filter(({ kind }) => kind === 'bunker');
  return {
    tee: centreLine[0],
    green: centreLine.at(-1),
    corridorPath: buildCurvePath(centreLine, THUMBNAIL_SIZE),
    fairwayPath: buildCurvePath(centreLine.slice(hole.par === 3 ? 3 : 1), THUMBNAIL_SIZE),
    bunkerPath: buildDotPath(scaleLine(bunkers.map(({ point }) => point)), 1.9),
    waterPath: buildAreaPath(layout.water.map(scaleLine), 3),
    streamPath: layout.streams.map((line) => buildCurvePath(scaleLine(line), 3)).join(''),
  };
}
