import { classifyHazard } from '../golf/course/hazardKinds.js';
import {
  findBounds,
  interpolatePoint,
  isInsideBox,
  measureDistance,
  padBox,
  sampleLine,
} from '../golf/course/plane.js';
import { formatDistance } from './distanceText.helper.js';
import { placeLabels } from './labelPlacement.helper.js';
import { capitalise } from './text.helper.js';

// In screen points. Widths are generous estimates for the label's fonts, which do not scale.
const LABEL = { height: 26, padding: 16, letterWidth: 7.4, digitWidth: 9.4 };
const MAP_MARGIN = 6;
const MARKER_RADIUS = 13;
const FLAG = { width: 20, height: 36 };

const FAIRWAY_HALF_WIDTH_METRES = 14;
const BUNKER_RADIUS_METRES = 6;
const MAX_NAME_LENGTH = 13;
const MAX_NAMED_BUNKERS = 6;

/** Where space is short, a hazard's label drops its name and takes `compactWidth`. */
function createLabel({ yards, isMeasurement = false, ...entry }, unit) {
  const value = formatDistance(yards, unit);
  const valueWidth = LABEL.padding + value.length * LABEL.digitWidth;
  const width = valueWidth + entry.name.length * LABEL.letterWidth;
  const compactWidth = isMeasurement ? width : valueWidth;
  return { ...entry, value, isMeasurement, width, compactWidth, height: LABEL.height };
}

/** "Left fairway bunker" becomes "Bunker". The list under the map has every name in full. */
function shortenHazardName(name, hasManyBunkers) {
  const { kind, keyword } = classifyHazard(name);
  if (kind === 'bunker' && hasManyBunkers) return '';
  if (name.length <= MAX_NAME_LENGTH) return name;
  return capitalise(keyword ?? 'hazard');
}

function listHazardEntries(hazards, viewport) {
  const bunkers = hazards.filter(({ name }) => classifyHazard(name).kind === 'bunker');
  return hazards.map((hazard) => ({
    id: hazard.id,
    anchor: viewport.projectPosition(hazard),
    name: shortenHazardName(hazard.name, bunkers.length > MAX_NAMED_BUNKERS),
    side: hazard.side,
    yards: hazard.yards,
  }));
}

function listMeasurementEntries(measurement, { target, centre }) {
  if (!measurement) return [];
  const midpoint = interpolatePoint(target, centre, 0.5);
  return [
    { id: 'toTarget', anchor: target, name: 'To here', yards: measurement.toTarget },
    { id: 'toGreen', anchor: midpoint, name: 'To green', yards: measurement.toGreen },
  ].map((entry) => ({ ...entry, isMeasurement: true }));
}

/** The green, the flag, the player and the measured point, which no label may cover. */
function listMarkerBoxes({ front, centre, back, flag, origin, target }) {
  const surroundPoint = (point, radius) => padBox(findBounds([point]), radius);
  return [
    surroundPoint(centre, measureDistance(front, back) / 2),
    { left: flag.x, top: flag.y - FLAG.height, ...FLAG },
    ...[origin, target].filter(Boolean).map((point) => surroundPoint(point, MARKER_RADIUS)),
  ];
}

/** The pills on a map, placed clear of each other, `markers` and `controlBoxes`. */
export function layOutMapLabels({ yardages, markers, viewport, size, controlBoxes, unit }) {
  const hazardEntries = listHazardEntries(yardages.hazards, viewport).filter(
    ({ anchor }) => !controlBoxes.some((box) => isInsideBox(anchor, box)),
  );
  const labels = [...listMeasurementEntries(yardages.measurement, markers), ...hazardEntries].map(
    (entry) => createLabel(entry, unit),
  );
  const placedLabels = placeLabels(labels, {
    bounds: padBox({ left: 0, top: 0, ...size }, -MAP_MARGIN),
    obstacles: [...controlBoxes, ...listMarkerBoxes(markers)],
    linePoints: sampleLine(markers.lineOfPlay, 20),
    lineClearance: FAIRWAY_HALF_WIDTH_METRES * viewport.scale,
    markerRadius: BUNKER_RADIUS_METRES * viewport.scale,
  });
  return placedLabels.map((label) =>
    label.box.width < label.width ? { ...label, name: '' } : label,
  );
}
