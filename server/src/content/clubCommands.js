import { readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { emailSchema } from '../../../common/fields.schema.js';
import { addStaff } from '../console/staff/staff.queries.js';
import { createDatabase } from '../db/database.js';
import { migrateDatabase } from '../db/migrate.js';
import { decodeText } from '../imports/text.js';
import { readSettings } from '../settings.js';
import { dumpContent } from './dumpContent.js';
import { loadContent } from './loadContent.js';
import { describeMissingMedia, listLoadWarnings } from './loadWarnings.js';

/** Migrates first, so that a command works before the service has ever started. */
async function runWithDatabase(work) {
  const { databaseUrl, mediaDirectory } = readSettings(process.env, [
    'databaseUrl',
    'mediaDirectory',
  ]);
  await migrateDatabase(databaseUrl);
  const db = createDatabase({ databaseUrl, logger: console });
  try {
    return await work({ db, mediaDirectory, now: new Date() });
  } finally {
    await db.close();
  }
}

function printWarnings(messages) {
  for (const message of messages) console.warn(`Warning: ${message}`);
}

async function readJsonFile(filePath) {
  try {
    return JSON.parse(decodeText(await readFile(filePath), 'Save it as UTF-8.'));
  } catch (error) {
    const reason = error.message.replace(/\s+/g, ' ');
    throw new Error(`Cannot read ${filePath} as JSON: ${reason}`, { cause: error });
  }
}

export async function runAddStaffCommand(address) {
  const { data: email } = emailSchema.safeParse(address);
  if (!email) throw new Error(`"${address}" is not an e-mail address.`);
  await runWithDatabase(({ db }) => addStaff(db, { email }));
  console.log(`${email} can now sign in at /console.`);
}

export async function runLoadCommand(filePath) {
  const content = await readJsonFile(filePath);
  await runWithDatabase(async (context) => {
    await loadContent(context, content, dirname(filePath));
    printWarnings(await listLoadWarnings(context, content));
  });
  const parts = Object.entries(content).map(([name, value]) =>
    Array.isArray(value) ? `${name} (${value.length})` : name,
  );
  console.log(`Published ${parts.join(', ') || 'nothing'}.`);
}

export async function runDumpCommand(outputDirectory) {
  await runWithDatabase(async (context) => {
    const filePath = await dumpContent(context, outputDirectory);
    printWarnings(await describeMissingMedia(context));
    console.log(`Wrote ${filePath}`);
  });
}
