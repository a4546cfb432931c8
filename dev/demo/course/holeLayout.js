import { MathUtils } from 'three';
import { buildFairway } from './fairway.js';
import { HOLE_DESIGNS } from './holeDesigns.js';
import { createLineOfPlay } from './lineOfPlay.js';
import { createBlob, movePoint, sampleNoise } from './shapes.js';

const DEGREES_PER_CLOCK_HOUR = 30;
const GREEN_BUNKER_GAP_YARDS = 4.5;

// [distance, offset] from a tee's centre: a rectangle with bevelled corners.
// prettier-ignore
const TEE_BOX_CORNERS = [
  [-5.5, 3.5], [-4.5, 4.5], [4.5, 4.5], [5.5, 3.5],
  [5.5, -3.5], [4.5, -4.5], [-4.5, -4.5], [-5.5, -3.5],
];

function buildTeeBox(line, [name, length]) {
  const teeDistance = line.length - length;
  const ring = TEE_BOX_CORNERS.map(([distance, offset]) =>
    line.locateOffset(teeDistance + distance, offset),
  );
  return { name, distance: teeDistance, ring };
}

function buildGreen(line, [depth, width, turn], seed) {
  const approachBearing = line.getBearing(line.length);
  const blob = createBlob({
    centre: line.points.at(-1),
    length: depth,
    width,
    bearing: approachBearing + turn,
    roughness: 0.3,
    seed,
    pointCount: 32,
  });
  return {
    ...blob,
    approachBearing,
    front: blob.locateEdge(approachBearing + 180),
    back: blob.locateEdge(approachBearing),
  };
}

/** A bunker or pond, seeded by its own position so that no two are alike. */
function buildHazard(centre, radius, bearing) {
  const seed = Math.abs(Math.round(centre.x + centre.y));
  return createBlob({
    centre,
    length: radius * 2.8,
    width: radius * 1.9,
    bearing: bearing + 40 * sampleNoise(0, 0, seed),
    roughness: 0.46,
    seed,
    pointCount: Math.round(11 + radius * 1.8),
  });
}

const buildLineHazard = (line, [distance, offset, radius]) =>
  buildHazard(line.locateOffset(distance, offset), radius, line.getBearing(distance));

function buildGreenBunker(green, [clockHour, radius]) {
  const bearing = green.approachBearing + clockHour * DEGREES_PER_CLOCK_HOUR;
  const centre = movePoint(green.locateEdge(bearing), bearing, radius + GREEN_BUNKER_GAP_YARDS);
  return buildHazard(centre, radius, bearing + 90);
}

/** A greenside bunker as [distance, offset, radius], the form that shapes a fairway's edge. */
function toLineBunker(line, green, greenBunker) {
  const [clockHour, radius] = greenBunker;
  const angle = MathUtils.degToRad(clockHour * DEGREES_PER_CLOCK_HOUR);
  const yardsFromGreen = buildGreenBunker(green, greenBunker).centre.distanceTo(green.centre);
  return [line.length + Math.cos(angle) * yardsFromGreen, Math.sin(angle) * yardsFromGreen, radius];
}

/** Expands the design of a scorecard hole into shapes on the course plane, in yards. */
export function buildHoleLayout({ number, lengthsByTee }) {
  const design = HOLE_DESIGNS[number];
  const { bunkers = [], ponds = [], greenBunkers } = design;
  const line = createLineOfPlay(design, lengthsByTee.white);
  const green = buildGreen(line, design.green, number);
  const allBunkers = [
    ...bunkers,
    ...greenBunkers.map((bunker) => toLineBunker(line, green, bunker)),
  ];
  return {
    line,
    green,
    teeBoxes: Object.entries(lengthsByTee).map((tee) => buildTeeBox(line, tee)),
    fairways: design.fairways.map((span) =>
      buildFairway(span, { line, green, bunkers: allBunkers, seed: number }),
    ),
    bunkers: [
      ...bunkers.map((bunker) => buildLineHazard(line, bunker)),
      ...greenBunkers.map((bunker) => buildGreenBunker(green, bunker)),
    ],
    ponds: ponds.map((pond) => buildLineHazard(line, pond)),
  };
}
