import { stringify } from 'csv-stringify/sync';
import writeExcelFile from 'write-excel-file/node';

export const PARS = [4, 5, 3, 4, 4, 3, 5, 4, 4, 4, 3, 5, 4, 4, 5, 3, 4, 4];
export const STROKE_INDEXES = [7, 3, 15, 1, 11, 17, 9, 5, 13, 6, 18, 10, 2, 14, 8, 16, 4, 12];

/** The card that every scorecard fixture spells out. */
export const CARD = PARS.map((par, index) => ({
  number: index + 1,
  par,
  strokeIndex: STROKE_INDEXES[index],
  lengthsByTee: { white: par * 170 - 340 + index, red: par * 150 - 320 + index },
  parsByTee: {},
  strokeIndexesByTee: {},
}));

/** The card with holes in rows. `extraColumns` maps a heading to a function of the hole. */
export function buildCardRows(extraColumns = {}) {
  return [
    ['Hole', 'Par', 'SI', 'White', 'Red', ...Object.keys(extraColumns)],
    ...CARD.map((hole) => [
      hole.number,
      hole.par,
      hole.strokeIndex,
      hole.lengthsByTee.white,
      hole.lengthsByTee.red,
      ...Object.values(extraColumns).map((getValue) => getValue(hole)),
    ]),
  ];
}

export const transposeRows = (rows) => rows[0].map((_, index) => rows.map((row) => row[index]));

export const replaceCell = (rows, rowIndex, columnIndex, value) =>
  rows.with(rowIndex, rows[rowIndex].with(columnIndex, value));

export const toCsv = (rows, options = {}) => Buffer.from(stringify(rows, options));

/** `rowsBySheet` maps each worksheet's name to its rows. */
export const toWorkbook = (rowsBySheet) =>
  writeExcelFile(Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

export const joinTexts = (messages) => messages.map(({ text }) => text).join('\n');
