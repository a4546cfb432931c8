// The features that belong to no single hole, in yards east and north of the course origin.
import { SplineCurve } from 'three';
import { toPoints } from './shapes.js';

const traceSpline = (pairs, pointsPerSpan) =>
  new SplineCurve(toPoints(pairs)).getPoints((pairs.length - 1) * pointsPerSpan);

// South to north, with the sea on the right.
// prettier-ignore
const SHORE = [
  [600, -4200], [1900, -2900], [1750, -2300], [1050, -1500], [830, -600], [862, -150], [880, 90],
  [884, 200], [912, 320], [910, 410], [852, 540], [808, 660], [782, 790], [778, 900], [766, 1020],
  [760, 1170], [796, 1300], [832, 1410], [896, 1560], [926, 1690], [928, 1820], [922, 1950],
  [918, 2080], [928, 2230], [906, 2330], [868, 2410], [858, 2490], [862, 2570], [828, 2616],
  [776, 2584], [700, 2556], [600, 2564], [480, 2574], [320, 2534], [200, 2478], [50, 2470],
  [-300, 2600], [-650, 3000], [-700, 3600], [-250, 4200], [350, 4600], [200, 5100], [-1500, 6000],
];

// prettier-ignore
const OFFSHORE_CORNERS = [[-1500, 20000], [20000, 20000], [20000, -20000], [600, -20000]];

// prettier-ignore
const SALTINGS_BURN = [
  [-120, 2040], [40, 2085], [170, 2055], [280, 2098], [350, 2092], [405, 2122], [442, 2126],
  [472, 2148], [502, 2170], [548, 2172], [600, 2205], [680, 2165], [745, 2182], [795, 2152],
  [830, 2158], [862, 2151], [892, 2156], [928, 2146],
];

// prettier-ignore
const MILL_BURN = [
  [-420, 1150], [-300, 980], [-305, 880], [-250, 800], [-252, 745], [-222, 706], [-206, 669],
  [-184, 636], [-186, 575], [-222, 515], [-218, 450], [-226, 392], [-196, 335], [-180, 295],
  [-152, 258], [-150, 226], [-173, 206], [-204, 186], [-250, 168], [-285, 90], [-260, -40],
  [-130, -190], [100, -240], [330, -330], [600, -290], [856, -330],
];

export const SHORELINE = traceSpline(SHORE, 6);
export const SEA_RING = [...SHORELINE, ...toPoints(OFFSHORE_CORNERS)];
export const BURNS = [SALTINGS_BURN, MILL_BURN].map((pairs) => traceSpline(pairs, 5));

/** `bearing` is the direction that the front faces. */
export const BUILDING_SITES = {
  clubhouse: { point: [-92, 92], bearing: 325 },
  lighthouse: { point: [818, 2556], bearing: 185 },
  hut: { point: [192, 2398], bearing: 70 },
};
