import { measureDistanceToArea, measureDistanceToLine } from './plane.js';
import { sketchBunker, sketchPond, sketchStream } from './sketch.js';

// A hazard point this close to an outline of its kind refers to that outline.
const BUNKER_MATCH_METRES = 10;
const WATER_MATCH_METRES = 30;

const isBesideWater = (point, ring) => measureDistanceToArea(point, ring) < WATER_MATCH_METRES;

/** The outlined hazards, with a sketch or a symbol's point for each hazard that has no outline. */
export function buildHazardShapes(hazards, { bunkers, water, streams }) {
  const listPoints = (kind) =>
    hazards.filter((hazard) => hazard.kind === kind).map(({ point }) => point);
  const lacksBunkerOutline = (point) =>
    !bunkers.some((ring) => measureDistanceToArea(point, ring) < BUNKER_MATCH_METRES);
  const lacksWaterOutline = (point) =>
    !water.some((ring) => isBesideWater(point, ring)) &&
    !streams.some((line) => measureDistanceToLine(point, line) < WATER_MATCH_METRES);

  return {
    bunkers: [...bunkers, ...listPoints('bunker').filter(lacksBunkerOutline).map(sketchBunker)],
    water: [...water, ...listPoints('water').filter(lacksWaterOutline).map(sketchPond)],
    streams: [...streams, ...listPoints('stream').filter(lacksWaterOutline).map(sketchStream)],
    // Only water named as the sea gets a beach, which beside a lake would look like a bunker.
    seas: water.filter((ring) => listPoints('sea').some((point) => isBesideWater(point, ring))),
    trees: listPoints('trees'),
    stakes: [...listPoints('other'), ...listPoints('sea').filter(lacksWaterOutline)],
  };
}
