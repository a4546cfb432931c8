import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
  resolveDatabaseUrl,
} from '../../dev/database/localPostgres.js';

/** Creates an empty, unmigrated database with a random name on the developer's server. */
export async function createTestDatabase() {
  const databaseName = `marram_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(resolveDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(url);
  return { url, drop: () => dropDatabase(url) };
}
