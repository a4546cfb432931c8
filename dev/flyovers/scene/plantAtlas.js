import { CanvasTexture } from 'three';
import { blendColor, sampleUniform, seededRandom, smoothstep } from './math.js';

/** The cell index of each sprite in the atlas, left to right. */
export const SPRITES = { gorse: 0, floweringGorse: 1, marram: 2 };
export const SPRITE_COUNT = Object.keys(SPRITES).length;

const CELL_SIZE = 128;
const CLUMP_RADIUS = 23;
const LEAF_COLORS = { shaded: [26, 50, 34], sunlit: [92, 120, 50] };
const FLOWER_COLORS = { shaded: [205, 165, 40], sunlit: [248, 208, 44] };
const BLADE_COLORS = { shaded: [84, 108, 52], sunlit: [206, 192, 112] };

function mixStyle({ shaded, sunlit }, light) {
  const color = [...shaded];
  blendColor(color, sunlit, light);
  return `rgb(${color.join()})`;
}

function drawGorse(context, flowerDensity) {
  for (let clumpIndex = 0; clumpIndex < 11; clumpIndex += 1) {
    const centreX = sampleUniform(-34, 34);
    const centreY = 52 + clumpIndex * 4.2 + Math.abs(centreX) * 0.3;
    for (let leafIndex = 0; leafIndex < 260; leafIndex += 1) {
      const angle = sampleUniform(0, 2 * Math.PI);
      const radius = Math.sqrt(seededRandom()) * CLUMP_RADIUS;
      const [x, y] = [Math.cos(angle) * radius, Math.sin(angle) * radius];
      const light = smoothstep(-22, 26, x * 0.6 - y);
      const isFlower = seededRandom() < light ** 2 * flowerDensity;
      context.fillStyle = mixStyle(isFlower ? FLOWER_COLORS : LEAF_COLORS, light);
      context.beginPath();
      context.arc(centreX + x, centreY + y, 2.2, 0, 2 * Math.PI);
      context.fill();
    }
  }
}

function drawMarram(context) {
  context.lineWidth = 1.7;
  for (let bladeIndex = 0; bladeIndex < 64; bladeIndex += 1) {
    const lean = sampleUniform(-1, 1);
    context.strokeStyle = mixStyle(BLADE_COLORS, sampleUniform(0.2, 0.8) + lean * 0.2);
    context.beginPath();
    context.moveTo(lean * 14, CELL_SIZE - 2);
    context.quadraticCurveTo(lean * 20, 70, lean * 54 - 6, sampleUniform(8, 60) + lean ** 2 * 36);
    context.stroke();
  }
}

export function createPlantAtlas() {
  const canvas = document.createElement('canvas');
  canvas.width = CELL_SIZE * SPRITE_COUNT;
  canvas.height = CELL_SIZE;
  // This hint keeps the canvas on the CPU, which is far faster than software WebGL.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  const selectCell = (index) => context.setTransform(1, 0, 0, 1, (index + 0.5) * CELL_SIZE, 0);

  selectCell(SPRITES.gorse);
  drawGorse(context, 0.08);
  selectCell(SPRITES.floweringGorse);
  drawGorse(context, 0.7);
  selectCell(SPRITES.marram);
  drawMarram(context);

  const texture = new CanvasTexture(canvas);
  texture.premultiplyAlpha = true;
  return texture;
}
