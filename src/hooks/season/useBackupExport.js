import { serialiseBackup } from '../../services/backup.schema.js';
import useClubToday from '../round/useClubToday.js';
import useRounds from '../round/useRounds.js';
import useCapabilities from '../useCapabilities.js';
import useFileExport from './useFileExport.js';

/** A backup holds every readable round, including those in progress. */
const useBackupExport = () => {
  const { clock } = useCapabilities();
  const today = useClubToday();
  const { rounds, ...status } = useRounds();
  const fileExport = useFileExport(() => ({
    name: `marram-rounds-${today}.json`,
    mimeType: 'application/json',
    text: serialiseBackup(rounds, clock.now()),
  }));
  return { roundCount: rounds.length, ...status, ...fileExport };
};

export default useBackupExport;
