import { classifyHazard } from './hazardKinds.js';
import { buildHazardShapes } from './hazardShapes.js';
import { createHoleFrame } from './holeFrame.js';
import { measureOffsetFromLine } from './plane.js';
import { sketchFairway, sketchGreen, sketchLineOfPlay, sketchTeeBox } from './sketch.js';
import { locateTeeMarkers } from './teeMarkers.js';

const CENTRE_LINE_METRES = 6;

function projectOutlines(outlines, frame) {
  const projectLine = (line) => line.map(([lng, lat]) => frame.toPoint({ lat, lng }));
  const projectLines = (name) => (outlines?.[name] ?? []).map(projectLine);
  return {
    lineOfPlay: projectLine(outlines?.lineOfPlay ?? []),
    fairways: projectLines('fairways'),
    greens: projectLines('greens'),
    tees: projectLines('tees'),
    bunkers: projectLines('bunkers'),
    water: projectLines('water'),
    streams: projectLines('streams'),
  };
}

function findSide(point, lineOfPlay) {
  const offset = measureOffsetFromLine(point, lineOfPlay);
  if (Math.abs(offset) <= CENTRE_LINE_METRES) return 'centre';
  return offset > 0 ? 'right' : 'left';
}

/**
 * Everything drawn for a mapped hole, in metres in its `frame`: the club's outlines, and a sketch
 * in place of each one that is missing.
 */
export function buildHoleLayout(hole) {
  const frame = createHoleFrame(hole);
  const outlines = projectOutlines(hole.outlines, frame);
  const tee = frame.toPoint(hole.tee);
  const green = {
    front: frame.toPoint(hole.green.front),
    centre: frame.toPoint(hole.green.centre),
    back: frame.toPoint(hole.green.back),
  };
  const isLineOutlined = outlines.lineOfPlay.length > 1;
  const lineOfPlay = isLineOutlined ? outlines.lineOfPlay : sketchLineOfPlay(hole, tee, green);
  const teeMarkers = locateTeeMarkers(hole, lineOfPlay, isLineOutlined);
  const hazards = hole.hazards.map((hazard) => {
    const point = frame.toPoint(hazard);
    return { kind: classifyHazard(hazard.name).kind, point, side: findSide(point, lineOfPlay) };
  });

  const isGreenSketched = outlines.greens.length === 0;
  // An outlined par 3 with no fairway really has none.
  const isFairwaySketched = outlines.fairways.length === 0 && (hole.par > 3 || isGreenSketched);

  return {
    frame,
    tee,
    green,
    lineOfPlay,
    teeMarkers,
    hazards,
    sketchedParts: [isFairwaySketched && 'fairway', isGreenSketched && 'green'].filter(Boolean),
    fairways: isFairwaySketched ? [sketchFairway(lineOfPlay, hole.par)] : outlines.fairways,
    greens: isGreenSketched ? [sketchGreen(green)] : outlines.greens,
    tees:
      outlines.tees.length > 0 ? outlines.tees : teeMarkers.map(({ point }) => sketchTeeBox(point)),
    ...buildHazardShapes(hazards, outlines),
  };
}
