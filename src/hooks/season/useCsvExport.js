import { buildSeasonCsv } from '../../helpers/seasonCsv.helper.js';
import useRounds from '../round/useRounds.js';
import useFileExport from './useFileExport.js';

const useCsvExport = (year) => {
  const { rounds } = useRounds(year);
  const fileExport = useFileExport(() => ({
    name: `marram-season-${year}.csv`,
    mimeType: 'text/csv',
    text: buildSeasonCsv([...rounds].reverse()),
  }));
  return { roundCount: rounds.length, ...fileExport };
};

export default useCsvExport;
