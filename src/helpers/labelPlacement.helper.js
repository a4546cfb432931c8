import {
  doBoxesOverlap,
  getBoxCentre,
  interpolatePoint,
  isInsideBox,
  measureDistance,
  padBox,
} from '../golf/course/plane.js';

// In screen points.
const LABEL_GAP = 3;
const ANCHOR_CLEARANCE = 8;
const HORIZONTAL_OFFSETS = [14, 24, 4, -8, 40, -24, 62];
const VERTICAL_OFFSETS = [0, -12, 12, -24, 24, -40, 40, -58, 58];

// In points of leader length.
const COSTS = { coveredMarker: 30, compactWidth: 26, coveredLine: 50, wrongSide: 60 };

const clampValue = (value, min, max) => Math.min(max, Math.max(min, value));

const containsAny = (box, points) => points.some((point) => isInsideBox(point, box));

const sampleLeader = ([start, end]) =>
  [0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8].map((fraction) => interpolatePoint(start, end, fraction));

/** Boxes of one size on both sides of `anchor`, kept within `bounds`, each with its leader line. */
function listCandidates(anchor, { width, height }, bounds) {
  const radius = height / 2;
  const leftEdges = HORIZONTAL_OFFSETS.flatMap((offset) => [offset, -offset - width]).map(
    (offset) => clampValue(anchor.x + offset, bounds.left, bounds.left + bounds.width - width),
  );
  const topEdges = VERTICAL_OFFSETS.map((offset) =>
    clampValue(anchor.y + offset - radius, bounds.top, bounds.top + bounds.height - height),
  );
  return leftEdges.flatMap((left) =>
    topEdges.map((top) => ({
      box: { left, top, width, height },
      leader: [
        anchor,
        { x: clampValue(anchor.x, left + radius, left + width - radius), y: top + radius },
      ],
    })),
  );
}

function isFree({ box }, { obstacles, anchors, placedLabels }) {
  const paddedBox = padBox(box, LABEL_GAP);
  return (
    !obstacles.some((obstacle) => doBoxesOverlap(paddedBox, obstacle)) &&
    !placedLabels.some((label) => doBoxesOverlap(paddedBox, label.box)) &&
    !containsAny(padBox(box, ANCHOR_CLEARANCE), anchors)
  );
}

/** A leader that runs under another label would seem to belong to that label. */
function hasHiddenLeader({ box, leader }, { leaderPoints, placedLabels }) {
  const points = sampleLeader(leader);
  return (
    containsAny(box, leaderPoints) || placedLabels.some((label) => containsAny(label.box, points))
  );
}

function computeBaseCost({ box, leader }, label) {
  const oppositeSide = getBoxCentre(box).x < label.anchor.x ? 'right' : 'left';
  let cost = measureDistance(...leader);
  if (box.width < label.width) cost += COSTS.compactWidth;
  if (label.side === oppositeSide) cost += COSTS.wrongSide;
  return cost;
}

function computeOverlapCost({ box }, scene) {
  let cost = 0;
  if (containsAny(padBox(box, scene.markerRadius), scene.anchors)) cost += COSTS.coveredMarker;
  if (containsAny(padBox(box, scene.lineClearance), scene.linePoints)) cost += COSTS.coveredLine;
  return cost;
}

function findBestCandidate(label, scene) {
  const { anchor, height } = label;
  const candidates = [...new Set([label.width, label.compactWidth])].flatMap((width) =>
    listCandidates(anchor, { width, height }, scene.bounds),
  );
  let best = { candidate: null, cost: Infinity };
  for (const candidate of candidates) {
    // This runs on each GPS tick, so the cheap test comes first.
    const baseCost = computeBaseCost(candidate, label);
    if (baseCost >= best.cost || !isFree(candidate, scene)) continue;
    const cost = baseCost + computeOverlapCost(candidate, scene);
    if (cost < best.cost && !hasHiddenLeader(candidate, scene)) best = { candidate, cost };
  }
  return best.candidate;
}

/**
 * Gives each label (`{ anchor, side, width, compactWidth, height }`), in order of priority, a `box`
 * inside `map.bounds` and a `leader` line. No box touches another, one of `map.obstacles` or any
 * label's anchor; a label that has no such position is left out.
 */
export function placeLabels(labels, map) {
  const visibleLabels = labels.filter(({ anchor }) => isInsideBox(anchor, map.bounds));
  const anchors = visibleLabels.map(({ anchor }) => anchor);
  const scene = { ...map, anchors, placedLabels: [], leaderPoints: [] };
  for (const label of visibleLabels) {
    const candidate = findBestCandidate(label, scene);
    if (!candidate) continue;
    scene.placedLabels.push({ ...label, ...candidate });
    scene.leaderPoints.push(...sampleLeader(candidate.leader));
  }
  return scene.placedLabels;
}
