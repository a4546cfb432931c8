import { Box2 } from 'three';
import { Field } from './grid.js';

// Distance to the shore varies slowly, and its ring is long, so it gets a coarser field.
const SHORE_FIELD_SIZE = { columnCount: 256, rowCount: 400 };

/** Distance from (x, y) to a polyline, negative inside it if `isClosed`. */
function measureDistance(points, isClosed, x, y) {
  let minSquared = Infinity;
  let isInside = false;
  for (let index = 1; index < points.length; index += 1) {
    const start = points[index - 1];
    const end = points[index];
    const edgeX = end.x - start.x;
    const edgeY = end.y - start.y;
    const offsetX = x - start.x;
    const offsetY = y - start.y;
    const projection = (offsetX * edgeX + offsetY * edgeY) / (edgeX * edgeX + edgeY * edgeY);
    const fraction = Math.min(1, Math.max(0, projection));
    const gapX = offsetX - fraction * edgeX;
    const gapY = offsetY - fraction * edgeY;
    minSquared = Math.min(minSquared, gapX * gapX + gapY * gapY);
    // Even-odd rule: count the edges that a ray towards +x crosses.
    const spansRay = start.y > y !== end.y > y;
    if (spansRay && offsetX < (edgeX * offsetY) / edgeY) isInside = !isInside;
  }
  return isClosed && isInside ? -Math.sqrt(minSquared) : Math.sqrt(minSquared);
}

function createDistanceField(grid, outlines, { maxDistance, isClosed = true, size }) {
  const shapes = outlines.map((points) => ({
    points: isClosed ? [...points, points[0]] : points,
    bounds: new Box2().setFromPoints(points).expandByScalar(maxDistance),
  }));
  function measureNearest(x, y) {
    let distance = maxDistance;
    for (const { points, bounds } of shapes) {
      if (y < bounds.min.y || y > bounds.max.y || x < bounds.min.x || x > bounds.max.x) continue;
      distance = Math.min(distance, measureDistance(points, isClosed, x, y));
    }
    return distance;
  }
  return new Field(grid, measureNearest, size);
}

/** Signed distance in yards to each kind of outline: negative inside. */
export function createDistanceFields(grid, outlines) {
  const fairway = createDistanceField(grid, outlines.fairways, { maxDistance: 45 });
  const green = createDistanceField(grid, outlines.greens, { maxDistance: 45 });
  const tee = createDistanceField(grid, outlines.tees, { maxDistance: 45 });
  return {
    fairway,
    green,
    tee,
    turf: new Field(grid, (_x, _y, u, v) =>
      Math.min(fairway.sampleUv(u, v), green.sampleUv(u, v) - 6, tee.sampleUv(u, v)),
    ),
    bunker: createDistanceField(grid, outlines.bunkers, { maxDistance: 12 }),
    pond: createDistanceField(grid, outlines.ponds, { maxDistance: 30 }),
    burn: createDistanceField(grid, outlines.burns, { maxDistance: 30, isClosed: false }),
    line: createDistanceField(grid, outlines.linesOfPlay, { maxDistance: 60, isClosed: false }),
    lawn: createDistanceField(grid, outlines.lawns, { maxDistance: 45 }),
    shore: createDistanceField(grid, [outlines.sea], { maxDistance: 5000, size: SHORE_FIELD_SIZE }),
  };
}
