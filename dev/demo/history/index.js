import dayjs from 'dayjs';
import { toStorageEntry } from '../../../src/services/roundRecords.store.js';
import { generateHistory } from './generateHistory.js';

// The history is written once, so a deleted round stays deleted.
const MARKER_KEY = 'dev:hasDemoHistory';

async function writeHistoryOnce({ storage, clubService, clock }) {
  if (await storage.getItem(MARKER_KEY)) return;
  const [club, holes] = await Promise.all([
    clubService.getContent('club'),
    clubService.getContent('holes'),
  ]);
  const today = dayjs(clock.now()).format('YYYY-MM-DD');
  const rounds = generateHistory({ course: { club, holes }, today });
  await storage.multiSet([...rounds.map(toStorageEntry), [MARKER_KEY, 'true']]);
}

/** The storage capability, holding two seasons of rounds on the club's published card. */
export function addDemoHistory(_options, capabilities) {
  const { storage } = capabilities;
  const historyWrite = writeHistoryOnce(capabilities).catch((error) =>
    console.warn(`The demo history was not written; the next launch retries: ${error.message}`),
  );
  return {
    ...storage,
    // The rounds store lists keys before it reads any round, so only this call has to wait.
    async getAllKeys() {
      await historyWrite;
      return storage.getAllKeys();
    },
  };
}
