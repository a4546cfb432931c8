import { createLocalProjection } from '../../../common/geometry.js';

/**
 * Converts between positions and a hole's own plane: metres from the tee, with the green straight
 * up. As on a screen, x grows to the right and y downwards.
 */
export function createHoleFrame({ tee, green }) {
  const projection = createLocalProjection(tee);
  const greenPoint = projection.toPoint(green.centre);
  const bearing = Math.atan2(greenPoint.x, greenPoint.y);
  const cosine = Math.cos(bearing);
  const sine = Math.sin(bearing);
  // A rotation followed by a flip of y is a reflection, which is its own inverse.
  const reflectPoint = ({ x, y }) => ({ x: x * cosine - y * sine, y: -x * sine - y * cosine });
  return {
    toPoint: (position) => reflectPoint(projection.toPoint(position)),
    toPosition: (point) => projection.toPosition(reflectPoint(point)),
  };
}
