// Each function paints one layer of a texel into `texel.color`. A texel holds its position, its
// signed distance in yards to each kind of outline, and three octaves of noise.
import { blendColor, sampleOctave, scaleColor, smoothstep } from './math.js';

const COLORS = {
  rough: [98, 124, 58],
  fescue: [192, 172, 104],
  heather: [112, 88, 92],
  pasture: [92, 128, 70],
  stubble: [168, 164, 96],
  woodland: [48, 82, 58],
  semiRough: [72, 114, 48],
  fairway: [104, 146, 62],
  collar: [88, 138, 56],
  green: [124, 172, 76],
  bunkerLip: [72, 72, 40],
  bunkerSand: [236, 220, 178],
  drySand: [230, 212, 172],
  wetSand: [176, 164, 136],
  bank: [62, 74, 44],
  freshwaterEdge: [52, 96, 108],
  freshwater: [108, 156, 190],
  shallowSea: [104, 180, 178],
  deepSea: [30, 98, 140],
  foam: [248, 248, 242],
};

const computeStripe = (phase) => smoothstep(-0.25, 0.25, Math.sin(phase)) - 0.5;

export function paintRough({ color, x, y, height, turf, bunker, lawn, coarse, medium, fine }) {
  const dryness = coarse * 0.7 + medium * 0.35 + fine * 0.25 + (height - 6.5) / 9;
  const heatherCover = sampleOctave(x, y, 22) + medium * 0.25 + fine * 0.2;
  const mownDistance = Math.min(turf, bunker + 3, lawn + 4) + medium * 2.5 + fine;
  blendColor(color, COLORS.rough);
  blendColor(color, COLORS.fescue, smoothstep(-0.6, 0.8, dryness));
  blendColor(color, COLORS.heather, 0.35 * smoothstep(0.3, 0.6, heatherCover));
  blendColor(color, COLORS.semiRough, smoothstep(9, 3, mownDistance));
  scaleColor(color, 1 + fine * (0.02 + 0.09 * smoothstep(2, 8, turf)));
}

export function paintFarmland({ color, x, y, boundary, coarse }) {
  const opacity = smoothstep(160, 380, boundary);
  if (opacity === 0) return;
  const woodlandCover = sampleOctave(x, y, 260) + coarse * 0.15;
  blendColor(color, COLORS.pasture, opacity * 0.92);
  blendColor(color, COLORS.stubble, opacity * 0.6 * smoothstep(0.1, 0.2, sampleOctave(x, y, 170)));
  blendColor(color, COLORS.woodland, opacity * 0.8 * smoothstep(0.3, 0.4, woodlandCover));
}

export function paintTurf({ color, x, y, fairway, green, tee, coarse, medium }) {
  const mownOpacity = smoothstep(0.25, -0.25, Math.min(fairway, tee));
  if (mownOpacity === 0) return;
  const fairwayStripes =
    0.1 * computeStripe((y + x * 0.7) / 2.6) + 0.04 * computeStripe((y * 0.7 - x) / 2.6);
  blendColor(color, COLORS.fairway, mownOpacity);
  blendColor(color, COLORS.fescue, mownOpacity * 0.14 * smoothstep(0, 0.9, coarse));
  scaleColor(color, 1 + mownOpacity * (fairwayStripes + medium * 0.015));
  blendColor(color, COLORS.collar, mownOpacity * smoothstep(2, 1.6, green));

  const greenOpacity = smoothstep(0.15, -0.15, green);
  blendColor(color, COLORS.green, greenOpacity);
  scaleColor(color, 1 + greenOpacity * 0.055 * computeStripe((x - y * 0.35) * 1.3));
}

export function paintSand({ color, bunker, shore, coarse, medium, fine }) {
  const bunkerEdge = bunker + fine * 0.12;
  blendColor(color, COLORS.bunkerLip, 0.8 * smoothstep(0.45, 0.1, bunkerEdge));
  blendColor(color, COLORS.bunkerSand, smoothstep(0, -0.25, bunkerEdge));
  blendColor(
    color,
    COLORS.drySand,
    smoothstep(22, 17, shore + medium * 3.5 + coarse * 4 + fine * 1.5),
  );
  blendColor(color, COLORS.wetSand, smoothstep(7, 1, shore));
}

export function paintFreshwater({ color, x, y, pond, burn, shore, medium, fine }) {
  const edge = Math.min(pond, burn - 2.8 + medium * 0.4);
  if (edge > 2) return;
  const skyReflection = Math.max(smoothstep(0, -8, pond), 0.7 * smoothstep(2.8, 0.8, burn));
  const opacity = smoothstep(0.2, -0.2, edge);
  const bankOpacity = smoothstep(1.3, 0.2, edge + fine * 0.5);
  blendColor(color, COLORS.bank, 0.85 * smoothstep(12, 24, shore) * bankOpacity);
  blendColor(color, COLORS.freshwaterEdge, opacity);
  blendColor(
    color,
    COLORS.freshwater,
    opacity * (skyReflection + 0.14 * sampleOctave(x, y * 3.5, 3)),
  );
  blendColor(color, COLORS.shallowSea, opacity * smoothstep(26, 4, shore));
}

export function paintSea({ color, shore, coarse, medium, fine }) {
  const opacity = smoothstep(1, -1, shore);
  if (opacity === 0) return;
  blendColor(color, COLORS.shallowSea, opacity);
  blendColor(color, COLORS.deepSea, smoothstep(0, -110, shore + coarse * 8));
  scaleColor(color, 1 + opacity * (medium * 0.04 + coarse * 0.035));

  const swash = smoothstep(-3, 0, shore + medium * 2 + fine * 0.6);
  const waveCrest = Math.sin(shore / 2.6 + coarse * 3) + medium * 0.35 + fine * 0.12;
  const breakers = smoothstep(-60, -5, shore) * smoothstep(0.72, 1.1, waveCrest);
  blendColor(color, COLORS.foam, opacity * Math.min(1, swash + breakers));
}
