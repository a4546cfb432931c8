import {
  findBounds,
  findPointAlong,
  getBoxCentre,
  measureDistanceToLine,
  measureLine,
} from '../golf/course/plane.js';

// In metres.
const GREEN_RADIUS = 24;
const APPROACH_LENGTH = 80;
const MAX_HAZARD_OFFSET = 70;
const SIDE_MARGIN = 14;

/** The points that must be in view. Outlines are left out: a lake can be far larger than a hole. */
function listFramedPoints({ green, hazards, lineOfPlay, teeMarkers }, isZoomed) {
  const { x, y } = green.centre;
  const greenCorners = [
    { x: x - GREEN_RADIUS, y: y - GREEN_RADIUS },
    { x: x + GREEN_RADIUS, y: y + GREEN_RADIUS },
  ];
  if (isZoomed)
    return [...greenCorners, findPointAlong(lineOfPlay, measureLine(lineOfPlay) - APPROACH_LENGTH)];

  const hazardPoints = hazards
    .map(({ point }) => point)
    .filter((point) => measureDistanceToLine(point, lineOfPlay) <= MAX_HAZARD_OFFSET);
  return [...greenCorners, ...lineOfPlay, ...hazardPoints, ...teeMarkers.map(({ point }) => point)];
}

/**
 * Fits the hole, or with `isZoomed` its approach, into `box` at one `scale` (points per metre).
 * Converts layout points and positions to screen points, and screen points back to positions.
 */
export function createViewport(layout, box, isZoomed) {
  const bounds = findBounds(listFramedPoints(layout, isZoomed));
  const scale = Math.min(box.width / (bounds.width + 2 * SIDE_MARGIN), box.height / bounds.height);
  const layoutCentre = getBoxCentre(bounds);
  const screenCentre = getBoxCentre(box);

  const projectPoint = ({ x, y }) => ({
    x: screenCentre.x + (x - layoutCentre.x) * scale,
    y: screenCentre.y + (y - layoutCentre.y) * scale,
  });
  return {
    scale,
    projectPoint,
    projectLine: (line) => line.map(projectPoint),
    projectPosition: (position) => projectPoint(layout.frame.toPoint(position)),
    findPosition: ({ x, y }) =>
      layout.frame.toPosition({
        x: layoutCentre.x + (x - screenCentre.x) / scale,
        y: layoutCentre.y + (y - screenCentre.y) / scale,
      }),
  };
}

/** The screen points of what the overlay draws. Without a `pin`, the flag marks the centre. */
export function projectMarkers({ layout, viewport, yardages, pin }) {
  const { projectLine, projectPoint, projectPosition } = viewport;
  const centre = projectPoint(layout.green.centre);
  return {
    lineOfPlay: projectLine(layout.lineOfPlay),
    front: projectPoint(layout.green.front),
    centre,
    back: projectPoint(layout.green.back),
    flag: pin ? projectPosition(pin) : centre,
    origin: projectPosition(yardages.origin),
    target: yardages.measurement && projectPosition(yardages.measurement.target),
  };
}
