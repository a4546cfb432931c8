// Plane geometry for the course. Points are Vector2 in yards: x east, y north.
import { MathUtils, Vector2 } from 'three';
import { ImprovedNoise } from 'three/addons/math/ImprovedNoise.js';

const perlin = new ImprovedNoise();

export const toPoints = (pairs) => pairs.map((pair) => new Vector2(...pair));

/** Smooth noise in about [-1, 1]. Perlin noise is 0 at integers, so `seed` is scaled off them. */
export const sampleNoise = (x, y, seed) => perlin.noise(x + 0.31, y + 0.57, seed * 1.37);

/** The point `distance` from `origin` on the compass `bearing`, in degrees. */
export function movePoint(origin, bearing, distance) {
  const radians = MathUtils.degToRad(bearing);
  return new Vector2(Math.sin(radians), Math.cos(radians)).multiplyScalar(distance).add(origin);
}

export const measureBearing = (from, to) =>
  MathUtils.radToDeg(Math.atan2(to.x - from.x, to.y - from.y));

/** An ellipse with its `length` on `bearing`, whose radius varies by the fraction `roughness`. */
export function createBlob({ centre, length, width, bearing, roughness, seed, pointCount }) {
  function locateEdge(edgeBearing) {
    const angle = MathUtils.degToRad(edgeBearing - bearing);
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    const ellipseRadius = 0.5 / Math.hypot(cos / length, sin / width);
    const variation = roughness * sampleNoise(cos * 0.8, sin * 0.8, seed);
    return movePoint(centre, edgeBearing, ellipseRadius * (1 + variation));
  }
  const ring = Array.from({ length: pointCount }, (_, index) =>
    locateEdge(bearing - (360 * index) / pointCount),
  );
  return { centre, ring, locateEdge };
}

/** Rounds the corners of an open ring by moving each point towards its neighbours. */
export const smoothRing = (ring) =>
  ring.map((point, index) => {
    const midpoint = ring
      .at(index - 1)
      .clone()
      .lerp(ring[(index + 1) % ring.length], 0.5);
    return midpoint.lerp(point, 0.5);
  });
