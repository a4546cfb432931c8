import {
  BufferGeometry,
  CustomBlending,
  Float32BufferAttribute,
  Mesh,
  MeshBasicMaterial,
  OneFactor,
} from 'three';
import { Field } from './grid.js';
import { applyLight } from './lightField.js';
import { sampleOctave, sampleUniform, smoothstep } from './math.js';
import { createPlantAtlas, SPRITE_COUNT, SPRITES } from './plantAtlas.js';

// Two triangles, as [u, v] within a sprite's cell.
// prettier-ignore
const QUAD_CORNERS = [[0, 0], [1, 0], [1, 1], [0, 0], [1, 1], [0, 1]];

/** Distance in yards to the nearest mown grass or fresh water. */
const measureClearance = ({ turf, lawn, pond, burn }, u, v) =>
  Math.min(
    turf.sampleUv(u, v),
    lawn.sampleUv(u, v) + 4,
    pond.sampleUv(u, v) + 6,
    burn.sampleUv(u, v) + 3,
  );

/** Gorse cover from 0 to 1. Bushes stand where it exceeds 0.5. */
export const createGorseField = (grid, distances) =>
  new Field(grid, (x, y, u, v) => {
    const clearance = Math.min(
      measureClearance(distances, u, v),
      distances.line.sampleUv(u, v) - 4,
      distances.shore.sampleUv(u, v) - 26,
    );
    const density = sampleOctave(x, y, 30) + 0.35 * sampleOctave(x, y, 140);
    return smoothstep(11, 15, clearance) * smoothstep(0.44, 0.56, density);
  });

function scatterPoints({ pointsPerSquareYard, halfWidth, depth }) {
  return Array.from({ length: pointsPerSquareYard * 2 * halfWidth * depth }, () => ({
    x: sampleUniform(-halfWidth, halfWidth),
    y: sampleUniform(-20, depth),
  }));
}

const placeGorse = ({ gorse }, holeLength) =>
  scatterPoints({ pointsPerSquareYard: 0.11, halfWidth: 240, depth: holeLength + 260 })
    .filter(({ x, y }) => gorse.sampleYards(x, y) > 0.5)
    .map(({ x, y }) => ({
      x,
      y,
      radius: sampleUniform(1.2, 2.8),
      sprite: sampleOctave(x, y, 9) > -0.05 ? SPRITES.floweringGorse : SPRITES.gorse,
    }));

function placeMarram({ grid, distances }, holeLength) {
  function isHabitat({ x, y }) {
    const [u, v] = [grid.toU(x), grid.toV(y)];
    return (
      measureClearance(distances, u, v) > 7 &&
      distances.bunker.sampleUv(u, v) > 3 &&
      distances.shore.sampleUv(u, v) > 16 &&
      sampleOctave(x, y, 11) > 0.12
    );
  }
  return scatterPoints({ pointsPerSquareYard: 0.2, halfWidth: 110, depth: holeLength + 90 })
    .filter(isHabitat)
    .map((point) => ({ ...point, radius: sampleUniform(0.5, 1.05), sprite: SPRITES.marram }));
}

function buildSpriteGeometry(plants, { heights, light }) {
  const [positions, uvs, colors] = [[], [], []];
  for (const { x, y, radius, sprite } of plants) {
    const baseHeight = heights.sampleYards(x, y) - radius * 0.15;
    const color = [1, 1, 1];
    applyLight(color, Math.min(1.05, 0.2 + 0.8 * light.sampleYards(x, y)));
    for (const [u, v] of QUAD_CORNERS) {
      // Each quad leans back to face the raised camera.
      positions.push(
        x + (2 * u - 1) * radius,
        baseHeight + v * radius * 1.7,
        -y - v * radius * 0.7,
      );
      uvs.push((sprite + u) / SPRITE_COUNT, v);
      colors.push(...color);
    }
  }
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('uv', new Float32BufferAttribute(uvs, 2))
    .setAttribute('color', new Float32BufferAttribute(colors, 3));
}

/** Gorse and marram as one mesh of sprites, sorted far to near for alpha blending. */
export function createPlants(terrain, holeLength) {
  const plants = [...placeGorse(terrain, holeLength), ...placeMarram(terrain, holeLength)];
  plants.sort((first, second) => second.y - first.y);
  const material = new MeshBasicMaterial({
    map: createPlantAtlas(),
    vertexColors: true,
    transparent: true,
    depthWrite: false,
    // The atlas is premultiplied, so fog would tint its transparent texels.
    fog: false,
    blending: CustomBlending,
    blendSrc: OneFactor,
  });
  return new Mesh(buildSpriteGeometry(plants, terrain), material);
}
