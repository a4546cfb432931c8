// prettier-ignore
const ROWS = [
  // name          white yellow red  par index  red par, red index
  ['First Light',   371,  352,  318,  4,  11,   4,  9],
  ['The Warren',    418,  398,  346,  4,   5,   4,  3],
  ['Pulpit',        163,  148,  121,  3,  17,   3, 17],
  ['Long Strand',   528,  502,  447,  5,   7,   5,  5],
  ['Coastguard',    452,  428,  405,  4,   1,   5, 11],
  ['Sea Pink',      347,  331,  284,  4,  13,   4, 13],
  ['Saltings',      423,  404,  357,  4,   3,   4,  1],
  ['Lighthouse',    189,  172,  139,  3,  15,   3, 15],
  ['The Point',     512,  488,  431,  5,   9,   5,  7],
  ['Turnstone',     394,  376,  329,  4,   8,   4,  6],
  ['Teal Pool',     171,  156,  124,  3,  16,   3, 16],
  ['Whins',         446,  421,  402,  4,   2,   5, 12],
  ['Drove Road',    521,  496,  438,  5,  10,   5,  8],
  ['Spectacles',    407,  389,  341,  4,   6,   4,  4],
  ['Smugglers',     360,  344,  296,  4,  12,   4, 14],
  ['Thimble',       149,  134,  108,  3,  18,   3, 18],
  ['Mill Burn',     503,  479,  426,  5,  14,   5, 10],
  ['Home',          432,  410,  361,  4,   4,   4,  2],
];

/** The printed-card fields of each Hole record. */
export const buildScorecard = () =>
  ROWS.map(([name, white, yellow, red, par, strokeIndex, redPar, redStrokeIndex], index) => ({
    number: index + 1,
    name,
    par,
    strokeIndex,
    lengthsByTee: { white, yellow, red },
    parsByTee: redPar === par ? {} : { red: redPar },
    strokeIndexesByTee: { red: redStrokeIndex },
  }));
