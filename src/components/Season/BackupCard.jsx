import { formatCount } from '../../helpers/text.helper.js';
import useBackupExport from '../../hooks/season/useBackupExport.js';
import StateCard from '../StateCard.jsx';
import RoundsGate from './RoundsGate.jsx';

const BackupCard = () => {
  const { roundCount, exportFile, isExporting, ...status } = useBackupExport();
  return (
    <RoundsGate status={status}>
      {roundCount > 0 ? (
        <StateCard
          illustration="bag"
          title={`${formatCount(roundCount, 'round')} on this phone`}
          message="The club keeps no copy. Send a backup somewhere safe, and a new phone loses nothing."
          action={{
            label: 'Send backup',
            icon: 'tray-arrow-up',
            isBusy: isExporting,
            onPress: exportFile,
          }}
        />
      ) : (
        <StateCard
          illustration="bag"
          title="No rounds on this phone"
          message="Changed phones? Send a backup from this screen on the old one, then choose that file here."
        />
      )}
    </RoundsGate>
  );
};

export default BackupCard;
