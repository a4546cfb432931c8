import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { LIMITS } from '../../../common/limits.js';
import { createReport } from '../../../server/src/imports/report.js';
import { readSheet } from '../../../server/src/imports/sheet/readSheet.js';
import { joinTexts, toWorkbook } from './support/sheets.js';

const isHeading = (text) => /^(name|price)$/i.test(text);

async function readCells(content, { report = createReport(), sheetName } = {}) {
  const { rows } = await readSheet(Buffer.from(content), { isHeading, sheetName }, report);
  return rows.map(({ cells }) => cells);
}

test('chooses semicolons when the title and every price have commas', async () => {
  const cells = await readCells('Bar, spring\nNew, from May\nName;Price\nTea;1,80/2,20\n');
  assert.deepEqual(cells.at(-1), ['Tea', '1,80/2,20']);
});

test('chooses the delimiter on the most lines when no heading is known', async () => {
  assert.deepEqual((await readCells('Vare;Pris\nTe;1,80')).at(-1), ['Te', '1,80']);
});

test('numbers rows as a spreadsheet does, across empty rows and line breaks in cells', async () => {
  const content = Buffer.from('Name,Price\r\n\r\n"Tea\nfor two",4\r,\nScone,3');
  const { rows } = await readSheet(content, { isHeading }, createReport());
  assert.deepEqual(
    rows.map(({ number }) => number),
    [1, 3, 5],
  );
});

test('keeps quotation marks that are part of a cell', async () => {
  const cells = await readCells('Name,Price\n12" pizza,9\n"Captain\'s" pie,8');
  assert.deepEqual(cells.slice(1), [
    ['12" pizza', '9'],
    ['"Captain\'s" pie', '8'],
  ]);
});

test('drops a byte-order mark, control characters and extra spaces', async () => {
  const cells = await readCells('\uFEFFName, Price\n Cafe\u0301\u00A0 noir\0, "2,50"');
  assert.deepEqual(cells, [
    ['Name', 'Price'],
    ['Café noir', '2,50'],
  ]);
});

test('names the row of an unclosed quotation mark', async () => {
  await assert.rejects(readCells('Name,Price\nTea,2\n"Scone,3\nPie,8'), /Row 3: a quotation mark/);
});

test('refuses text that is not UTF-8', async () => {
  await assert.rejects(readCells(Buffer.from('Name,Price\nTea,£2', 'latin1')), /not UTF-8/);
});

test('refuses a file with only separators', async () => {
  await assert.rejects(readCells(',,\n \n'), /The file is empty/);
});

test('accepts a header and 5,000 rows', async () => {
  assert.equal((await readCells(`Name,Price\n${'Tea,2\n'.repeat(5000)}`)).length, 5001);
});

test('refuses more than 5,000 rows', async () => {
  await assert.rejects(readCells(`Name,Price\n${'Tea,2\n'.repeat(5001)}`), /5,000 rows/);
});

test('refuses more than 5 MB', async () => {
  await assert.rejects(readCells(Buffer.alloc(LIMITS.spreadsheetBytes + 1)), /5 MB/);
});

test('refuses more than 200 columns', async () => {
  await assert.rejects(readCells('a,'.repeat(201)), /200 columns/);
});

test('refuses an enormous cell', async () => {
  await assert.rejects(readCells(`Name\n${'a'.repeat(10_001)}`), /Row 2: a cell has over/);
});

test('reads the worksheet that has headings, and names the others', async () => {
  const report = createReport();
  const workbook = await toWorkbook({ Notes: [['Ask Jo']], Bar: [['Name', 'Price']] });
  assert.deepEqual(await readCells(workbook, { report }), [['Name', 'Price']]);
  assert.match(joinTexts(report.warnings), /"Notes" and "Bar". Only "Bar" was read/);
});

test('reads the worksheet that the editor names', async () => {
  const workbook = await toWorkbook({ Bar: [['Name', 'Price']], Hut: [['Tea', 0.1 + 0.2]] });
  assert.deepEqual(await readCells(workbook, { sheetName: 'hut' }), [['Tea', '0.3']]);
});

test('refuses a workbook that is cut short', async () => {
  const workbook = await toWorkbook({ Bar: [['Name']] });
  await assert.rejects(readCells(workbook.subarray(0, 500)), /damaged/);
});

test('refuses a small workbook that unpacks to a huge sheet', async () => {
  const archive = zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(21 * 1024 * 1024) });
  await assert.rejects(readCells(archive), /5,000 rows/);
});

test("refuses a stray value in a worksheet's last cell", async () => {
  const path = 'xl/worksheets/sheet1.xml';
  const files = unzipSync(await toWorkbook({ Bar: [['Name']] }));
  const lastRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
  files[path] = strToU8(strFromU8(files[path]).replace('</sheetData>', `${lastRow}</sheetData>`));
  await assert.rejects(readCells(zipSync(files)), /5,000 rows/);
});
