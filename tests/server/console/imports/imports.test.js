import assert from 'node:assert/strict';
import { after, beforeEach, describe, test } from 'node:test';
import { LIMITS } from '../../../../common/limits.js';
import { buildClubContent } from '../../../fixtures/clubContent.js';
import { publishContent } from '../../../support/publishContent.js';
import { getInputValue, getPageText, signInStaff } from '../../../support/signInStaff.js';
import { startTestService } from '../../../support/testService.js';
import {
  buildCourseFeatures,
  buildLine,
  toCoordinates,
  toGeoJson,
  toMetres,
} from '../../imports/support/courseMaps.js';
import { openPreview } from '../../imports/support/openPreview.js';
import {
  buildCardRows,
  CARD,
  replaceCell,
  toCsv,
  toWorkbook,
} from '../../imports/support/sheets.js';

const SCORECARD_PATH = '/console/imports/scorecard';
const COURSE_PATH = '/console/imports/course';
const ROWS = buildCardRows();
const STORED_HOLES = buildClubContent().holes.map((hole) => ({
  ...hole,
  name: `Dune ${hole.number}`,
  flyoverUrl: '/media/flyover.mp4',
}));

const service = await startTestService();
const staff = await signInStaff(service);
after(() => service.stop());
beforeEach(() => publishContent(service, { holes: STORED_HOLES }));

const fetchHoles = async () => (await service.http.get('/holes')).body;
const previewRows = (rows, choices) => openPreview(staff, SCORECARD_PATH, toCsv(rows), choices);
const previewCourse = (changes, choices) =>
  openPreview(staff, COURSE_PATH, toGeoJson(buildCourseFeatures({ changes })), choices);

describe('an upload', () => {
  test('needs a member of staff', async () => {
    const response = await service.http.get(SCORECARD_PATH);
    assert.match(response.headers.location, /^\/console\/sign-in/);
  });

  test('that is not a scorecard keeps the pasted text and says why', async () => {
    const response = await staff.postForm(SCORECARD_PATH, { pastedText: 'Tea\t2' }).expect(422);
    assert.match(getPageText(response), /Tea 2 No scorecard headings were found/);
  });

  test('over the limit is refused with the limit', async () => {
    const spreadsheet = Buffer.alloc(LIMITS.spreadsheetBytes + 1);
    const response = await staff.postForm(SCORECARD_PATH, {}, { spreadsheet }).expect(422);
    assert.match(getPageText(response), /limit of 5 MB/);
  });
});

describe('a preview', () => {
  test('lists what would change, and changes nothing', async () => {
    const { text } = await previewRows(ROWS);
    assert.match(text, /18 Holes new or changed 0 Tees added 1 Tees removed: yellow/);
    assert.deepEqual(await fetchHoles(), STORED_HOLES);
  });

  test('is not published with choices that it did not show', async () => {
    await (await previewRows(ROWS)).publish({ unit: 'metres' }).expect(409);
    assert.deepEqual(await fetchHoles(), STORED_HOLES);
  });

  test("is not published over another editor's later change", async () => {
    const preview = await previewRows(ROWS);
    await (await previewRows(replaceCell(ROWS, 1, 3, 333))).publish().expect(303);
    await preview.publish().expect(409);
    assert.equal((await fetchHoles())[0].lengthsByTee.white, 333);
  });

  test("infers the women's tees again, with the warning, until the editor changes them", async () => {
    const rows = buildCardRows({ 'Ladies Par': () => 5, Heather: () => 100 });
    const firstPreview = await previewRows(rows);
    const { text } = await previewRows(rows, {
      hasWomensTees: 'yes',
      womensTees: 'red',
      inferredWomensTees: getInputValue({ text: firstPreview.html }, 'inferredWomensTees'),
      'role:column%20G': 'tee:',
    });
    assert.match(text, /go to the shortest tee, heather/);
  });

  test('is published only once', async () => {
    const preview = await previewRows(ROWS);
    await preview.publish().expect('Location', '/console/course');
    await preview.publish().expect('Location', SCORECARD_PATH);
  });

  test('expires', async () => {
    const { location } = await previewRows(ROWS);
    await service.db.query(
      `UPDATE import_drafts SET expires_at = expires_at - interval '25 hours'`,
    );
    await staff.http.get(location).expect('Location', SCORECARD_PATH);
  });

  test("drops one worksheet's mapping when another is chosen", async () => {
    const workbook = await toWorkbook({
      Summer: ROWS,
      Winter: ROWS.map((row) => row.toReversed()),
    });
    const choices = { sheetName: 'Winter', shownSheetName: 'Summer', 'role:column%20A': 'hole' };
    await (await openPreview(staff, SCORECARD_PATH, workbook, choices)).publish().expect(303);
    assert.deepEqual((await fetchHoles())[0].lengthsByTee, CARD[0].lengthsByTee);
  });
});

describe('publishing a scorecard', () => {
  test("replaces the card and keeps each hole's map, name and flyover", async () => {
    await (await previewRows(ROWS)).publish().expect(303);
    assert.deepEqual(
      await fetchHoles(),
      STORED_HOLES.map((hole, index) => ({ ...hole, ...CARD[index] })),
    );
  });

  test('keeps the stored pars and indexes when the sheet has only lengths', async () => {
    await (await previewRows(ROWS.map((row) => row.toSpliced(1, 2)))).publish().expect(303);
    assert.deepEqual((await fetchHoles())[1], {
      ...STORED_HOLES[1],
      lengthsByTee: CARD[1].lengthsByTee,
    });
  });

  test("gives women's indexes to a stored tee when the sheet has no lengths", async () => {
    const rows = buildCardRows({ 'Ladies SI': ({ number }) => number }).map((row) =>
      row.toSpliced(3, 2),
    );
    await (
      await previewRows(rows, { hasWomensTees: 'yes', womensTees: 'yellow' })
    )
      .publish()
      .expect(303);
    const [{ lengthsByTee, strokeIndexesByTee }] = await fetchHoles();
    assert.deepEqual(
      [lengthsByTee, strokeIndexesByTee],
      [STORED_HOLES[0].lengthsByTee, { yellow: 1 }],
    );
  });

  test("keeps the club's spelling of a tee", async () => {
    const holes = STORED_HOLES.map((hole) => ({ ...hole, lengthsByTee: { WHITE: 300 } }));
    await publishContent(service, { holes });
    await (await previewRows(ROWS)).publish().expect(303);
    assert.deepEqual((await fetchHoles())[0].lengthsByTee, { WHITE: 340, red: 280 });
  });

  const REFUSALS = [
    ['nine holes', ROWS.slice(0, 10), /18 holes are needed/],
    ['one bad row', replaceCell(ROWS, 18, 1, 9), /Row 19, column B/],
  ];
  for (const [name, rows, expected] of REFUSALS) {
    test(`changes nothing for ${name}`, async () => {
      const response = await (await previewRows(rows)).publish().expect(422);
      assert.match(getPageText(response), expected);
      assert.deepEqual(await fetchHoles(), STORED_HOLES);
    });
  }
});

describe('publishing a course map', () => {
  test('replaces the maps and keeps the scorecard', async () => {
    await (await previewCourse()).publish().expect(303);
    const [hole] = await fetchHoles();
    const { tee, green, hazards, outlines } = hole;
    assert.deepEqual(toMetres(green.centre), [150, 300]);
    assert.deepEqual(hole, { ...STORED_HOLES[0], tee, green, hazards, outlines });
  });

  test('credits OpenStreetMap', async () => {
    await (await previewCourse()).publish().expect(303);
    assert.match(
      (await service.http.get('/club')).body.mapCredit,
      /OpenStreetMap contributors, ODbL/,
    );
  });

  test('leaves a hole that the file lacks', async () => {
    await (await previewCourse({ 1: { line: null } })).publish().expect(303);
    assert.deepEqual((await fetchHoles())[0], STORED_HOLES[0]);
  });

  test('uses a line that the editor numbers', async () => {
    const line = buildLine({ '@id': 'way/50', golf: 'hole' }, [
      [150, 20],
      [150, 300],
    ]);
    await (await previewCourse({ 1: { line } }, { 'line:way%2F50': '1' })).publish().expect(303);
    assert.deepEqual(toMetres((await fetchHoles())[0].tee), [150, 20]);
  });

  test("keeps the club's own green rather than an estimate", async () => {
    const [front, centre, back] = [296, 305, 322].map((y) => {
      const [lng, lat] = toCoordinates([150, y]);
      return { lat, lng };
    });
    const green = { front, centre, back };
    await publishContent(service, { holes: STORED_HOLES.with(0, { ...STORED_HOLES[0], green }) });
    await (await previewCourse({ 1: { green: null } })).publish().expect(303);
    assert.deepEqual((await fetchHoles())[0].green, green);
  });

  test('warns of a hole that is far from its length on the scorecard', async () => {
    assert.match(
      (await previewCourse()).text,
      /Hole 3 is 328 yards on the map but 160 on your scorecard/,
    );
  });
});
