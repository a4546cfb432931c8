import { getClub, saveClub, saveCourseStatus } from '../club/club.queries.js';
import { clubSchema, createCourseStatusSchema } from '../club/club.schema.js';
import { getRatingsByTee, saveTeeRatings } from '../course/course.queries.js';
import { getTeeKey } from '../course/scorecardRules.js';
import { teeSchema } from '../course/tees.schema.js';
import { runContentTransaction } from './content.queries.js';
import { ContentError, describeRecord, toContentErrors } from './loadErrors.js';
import { loadFileSchema } from './loadFile.schema.js';
import { loadHoles } from './loadHoles.js';
import { loadDining, loadEvents, loadPromotions, loadTips } from './loadLists.js';
import { parseRecord } from './parseRecord.js';

async function loadClub(context, input) {
  const stored = await getClub(context.tx);
  const club = await parseRecord(context, 'club', clubSchema, { ...stored, ...input });
  if (club) await saveClub(context.tx, club);
}

async function loadCourseStatus(context, input) {
  const schema = createCourseStatusSchema(context);
  const status = input && (await parseRecord(context, 'club.courseStatus', schema, input));
  await saveCourseStatus(context.tx, status);
}

async function loadTeeRatings(context, inputs) {
  const ratingsByTee = await getRatingsByTee(context.tx);
  for (const [index, input] of inputs.entries()) {
    const stored = ratingsByTee.get(getTeeKey(String(input.name)));
    const record = describeRecord('club.tees', index, input);
    const tee = await parseRecord(context, record, teeSchema, { ...stored, ...input });
    if (tee) await saveTeeRatings(context.tx, tee);
  }
}

/**
 * Publishes `content`, all or nothing, and deletes no record. A field that a record omits keeps its
 * stored value. Media paths are relative to `sourceDirectory`. Throws a ContentError.
 */
export async function loadContent({ db, mediaDirectory, now }, content, sourceDirectory = '.') {
  const { data: file, error } = loadFileSchema.safeParse(content);
  if (error) throw new ContentError(toContentErrors('file', error.issues));

  await runContentTransaction(db, async (tx) => {
    const clubContext = { tx, now, mediaDirectory, sourceDirectory, errors: [] };
    if (file.club) await loadClub(clubContext, file.club);
    const context = { ...clubContext, timeZone: (await getClub(tx)).timeZone };

    if (file.club?.courseStatus !== undefined)
      await loadCourseStatus(context, file.club.courseStatus);
    await loadTeeRatings(context, file.club?.tees ?? []);
    await loadPromotions(context, file.promotions);
    await loadDining(context, file);
    await loadHoles(context, file.holes);
    await loadTips(context, file.tips);
    // Last, because bookings wait while the events are locked.
    await loadEvents(context, file.events);
    if (context.errors.length > 0) throw new ContentError(context.errors);
  });
}
