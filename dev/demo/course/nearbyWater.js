// The parts of the sea and the burns that one hole's map shows.
import { bboxClip } from '@turf/bbox-clip';
import { lineString, polygon } from '@turf/helpers';
import { lineIntersect } from '@turf/line-intersect';
import { Box2, Path } from 'three';
import { BURNS, SEA_RING, SHORELINE } from './landscape.js';
import { toPoints } from './shapes.js';

const IN_PLAY_YARDS = 110;
const LINE_SEGMENT_COUNT = 10;
// Wide enough that a clipped edge is off the map, however the hole is rotated.
const CLIP_MARGIN_YARDS = 320;

const toPairs = (points) => points.map((point) => point.toArray());

const sampleLine = (line) => new Path(line.points).getSpacedPoints(LINE_SEGMENT_COUNT);

const measureNearest = (point, samples) =>
  Math.min(...samples.map((sample) => sample.distanceTo(point)));

function isInPlay(waterPoints, line) {
  const samples = sampleLine(line);
  return waterPoints.some((point) => measureNearest(point, samples) < IN_PLAY_YARDS);
}

function clipToHole(feature, line) {
  const { min, max } = new Box2().setFromPoints(line.points).expandByScalar(CLIP_MARGIN_YARDS);
  const { type, coordinates } = bboxClip(feature, [min.x, min.y, max.x, max.y]).geometry;
  return type === 'LineString' ? [toPoints(coordinates)] : coordinates.map(toPoints);
}

/** Open rings: the first point is not repeated. */
export function findSeaRings(line) {
  if (!findBeachPoint(line)) return [];
  const sea = polygon([toPairs([...SEA_RING, SEA_RING[0]])]);
  return clipToHole(sea, line).map((ring) => ring.slice(0, -1));
}

export const findBurnLines = (line) =>
  BURNS.filter((burn) => isInPlay(burn, line)).flatMap((burn) =>
    clipToHole(lineString(toPairs(burn)), line),
  );

export const findBurnCrossings = (line) =>
  BURNS.flatMap((burn) => {
    const { features } = lineIntersect(lineString(toPairs(burn)), lineString(toPairs(line.points)));
    return toPoints(features.map((feature) => feature.geometry.coordinates));
  });

/** The shoreline point nearest the second half of the hole, or undefined for an inland hole. */
export function findBeachPoint(line) {
  const samples = sampleLine(line).slice(LINE_SEGMENT_COUNT / 2);
  const distances = SHORELINE.map((point) => measureNearest(point, samples));
  const minDistance = Math.min(...distances);
  return minDistance < IN_PLAY_YARDS ? SHORELINE[distances.indexOf(minDistance)] : undefined;
}
