import dayjs from 'dayjs';
import { serialiseBackup } from '../../services/backup.schema.js';
import useRounds from '../round/useRounds.js';
import useCapabilities from '../useCapabilities.js';
import useFileExport from './useFileExport.js';

/** A backup holds every readable round, including those in progress. */
const useBackupExport = () => {
  const { clock } = useCapabilities();
  const { rounds, ...status } = useRounds();
  const fileExport = useFileExport(() => ({
    name: `marram-rounds-${dayjs(clock.now()).format('YYYY-MM-DD')}.json`,
    mimeType: 'application/json',
    text: serialiseBackup(rounds, clock.now()),
  }));
  return { roundCount: rounds.length, ...status, ...fileExport };
};

export default useBackupExport;
