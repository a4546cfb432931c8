import { MathUtils, Vector2 } from 'three';
import { buildHoleLayout } from '../../demo/course/holeLayout.js';
import { BUILDING_SITES, BURNS, SEA_RING } from '../../demo/course/landscape.js';
import { buildScorecard } from '../../demo/course/scorecard.js';
import { createBlob, measureBearing } from '../../demo/course/shapes.js';

const ORIGIN = new Vector2();
const LAWN_DIAMETERS = { clubhouse: 54, lighthouse: 28, hut: 14 };

function buildLawn([name, { point, bearing }]) {
  const diameter = LAWN_DIAMETERS[name];
  return createBlob({
    centre: new Vector2(...point),
    length: diameter * 0.7,
    width: diameter,
    bearing,
    roughness: 0.1,
    seed: diameter,
    pointCount: 20,
  }).ring;
}

/** The whole course in one hole's frame: its white tee at the origin and its green on +y. */
export function createSite(holeNumber) {
  const layouts = buildScorecard().map(buildHoleLayout);
  const layout = layouts[holeNumber - 1];
  const [tee] = layout.line.points;
  const heading = MathUtils.degToRad(measureBearing(tee, layout.green.centre));

  const toHoleFrame = (point) => point.clone().sub(tee).rotateAround(ORIGIN, heading);
  const transformOutline = (points) => points.map(toHoleFrame);
  const collectRings = (getShapes) =>
    layouts.flatMap(getShapes).map(({ ring }) => transformOutline(ring));

  return {
    layout,
    heading,
    toHoleFrame,
    toCourseFrame: (x, y) => new Vector2(x, y).rotateAround(ORIGIN, -heading).add(tee),
    locateOffset: (distance, offset) => toHoleFrame(layout.line.locateOffset(distance, offset)),
    outlines: {
      fairways: layouts.flatMap((hole) => hole.fairways).map(transformOutline),
      greens: collectRings((hole) => [hole.green]),
      tees: collectRings((hole) => hole.teeBoxes),
      bunkers: collectRings((hole) => hole.bunkers),
      ponds: collectRings((hole) => hole.ponds),
      linesOfPlay: layouts.map((hole) => transformOutline(hole.line.points)),
      lawns: Object.entries(BUILDING_SITES).map(buildLawn).map(transformOutline),
      burns: BURNS.map(transformOutline),
      sea: transformOutline(SEA_RING),
    },
  };
}
