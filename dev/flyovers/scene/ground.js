import { Mesh, MeshBasicMaterial, PlaneGeometry } from 'three';
import {
  paintFarmland,
  paintFreshwater,
  paintRough,
  paintSand,
  paintSea,
  paintTurf,
} from './groundColors.js';
import { applyLight } from './lightField.js';
import { lerp, sampleOctave, smoothstep } from './math.js';
import { bakeTexture } from './texture.js';

const TEXTURE_SIZE = { width: 1920, height: 2816 };
const MESH_SEGMENTS = { across: 170, along: 260 };
const GORSE_SHADOW_YARDS = 2;

function sampleTexel({ grid, distances, heights }, color, u, v) {
  const x = grid.toX(u);
  const y = grid.toY(v);
  return {
    color,
    x,
    y,
    height: heights.sampleUv(u, v),
    fairway: distances.fairway.sampleUv(u, v),
    green: distances.green.sampleUv(u, v),
    tee: distances.tee.sampleUv(u, v),
    turf: distances.turf.sampleUv(u, v),
    bunker: distances.bunker.sampleUv(u, v),
    pond: distances.pond.sampleUv(u, v),
    burn: distances.burn.sampleUv(u, v),
    lawn: distances.lawn.sampleUv(u, v),
    shore: distances.shore.sampleUv(u, v),
    boundary: distances.boundary.sampleUv(u, v),
    coarse: sampleOctave(x, y, 33),
    medium: sampleOctave(x, y, 6),
    fine: sampleOctave(x, y, 0.9),
  };
}

function paintGround(terrain, color, u, v) {
  const texel = sampleTexel(terrain, color, u, v);
  if (texel.shore > -1) {
    paintRough(texel);
    paintFarmland(texel);
    paintTurf(texel);
    paintSand(texel);
    // Sand reflects light into its own shadows.
    const reflection = 0.5 * smoothstep(0, -0.3, texel.bunker);
    const gorseShadow = 0.75 * terrain.gorse.sampleYards(texel.x + GORSE_SHADOW_YARDS, texel.y);
    applyLight(color, lerp(terrain.light.sampleUv(u, v) * (1 - gorseShadow), 0.98, reflection));
    paintFreshwater(texel);
  }
  paintSea(texel);
}

/** One unlit mesh for land and sea. The sunlight is baked into its texture. */
export function createGround(terrain) {
  const { grid, heights } = terrain;
  const geometry = new PlaneGeometry(1, 1, MESH_SEGMENTS.across, MESH_SEGMENTS.along);
  const { position, uv } = geometry.attributes;
  for (let index = 0; index < position.count; index += 1) {
    const [u, v] = [uv.getX(index), uv.getY(index)];
    position.setXYZ(index, grid.toX(u), heights.sampleUv(u, v), -grid.toY(v));
  }
  const map = bakeTexture(TEXTURE_SIZE, (color, u, v) => paintGround(terrain, color, u, v));
  return new Mesh(geometry, new MeshBasicMaterial({ map }));
}
