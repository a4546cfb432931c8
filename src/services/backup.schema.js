import { z } from 'zod';
import { validateRound } from './round.schema.js';

const BACKUP_KIND = 'marram-rounds';
const BACKUP_VERSION = 1;

/** Above Android's 6 MB of storage, so that any backup it can produce is accepted. */
export const MAX_BACKUP_MEGABYTES = 10;

// `kind` is serialised first, so a truncated file can still be recognised as a backup.
const FILE_SIGNATURE = `{"kind":"${BACKUP_KIND}"`;

const backupSchema = z.object({ version: z.literal(BACKUP_VERSION), rounds: z.array(z.unknown()) });

export const serialiseBackup = (rounds, now) =>
  JSON.stringify({
    kind: BACKUP_KIND,
    version: BACKUP_VERSION,
    createdAt: new Date(now).toISOString(),
    rounds,
  });

function diagnoseInvalidJson(text) {
  if (text === '') return 'empty';
  const hasSignature = text.startsWith(FILE_SIGNATURE) || FILE_SIGNATURE.startsWith(text);
  return hasSignature ? 'truncated' : 'wrongKind';
}

function validateBackup(value) {
  if (value?.kind !== BACKUP_KIND) return { problem: 'wrongKind' };
  if (Number.isInteger(value.version) && value.version > BACKUP_VERSION) {
    return { problem: 'newer' };
  }
  if (!backupSchema.safeParse(value).success) return { problem: 'invalid' };

  const results = value.rounds.map(validateRound);
  const failure = results.find((result) => result.problem);
  return failure ? { problem: failure.problem } : { rounds: results.map(({ round }) => round) };
}

/**
 * Returns `{ rounds }` if every round is valid. Otherwise returns `{ problem }`: 'empty',
 * 'wrongKind', 'truncated', 'newer' or 'invalid'.
 */
export function parseBackup(fileText) {
  // trim() also removes a byte order mark, which JSON.parse rejects.
  const text = fileText.trim();
  let value;
  try {
    value = JSON.parse(text);
  } catch {
    return { problem: diagnoseInvalidJson(text) };
  }
  return validateBackup(value);
}
