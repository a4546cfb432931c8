import ActionButton from '../../components/ActionButton.jsx';
import AppDialog from '../../components/AppDialog.jsx';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import Page from '../../components/Page.jsx';
import PageScroll from '../../components/PageScroll.jsx';
import RowCard from '../../components/RowCard.jsx';
import BackupCard from '../../components/Season/BackupCard.jsx';
import CsvExportRow from '../../components/Season/CsvExportRow.jsx';
import SectionHeading from '../../components/SectionHeading.jsx';
import TopBar from '../../components/TopBar.jsx';
import useRoundYears from '../../hooks/round/useRoundYears.js';
import useRestore from '../../hooks/season/useRestore.js';
import { layoutStyles } from '../../styles/layout.styles.js';

const BackupScreen = () => {
  const { years } = useRoundYears();
  const { restoreBackup, isRestoring, outcome, dismissOutcome } = useRestore();
  return (
    <Page>
      <TopBar title="Backup and export" />
      <PageScroll>
        <BackupCard />

        <SectionHeading title="Restore" />
        <Card style={layoutStyles.stack}>
          <AppText variant="small" color="inkSecondary">
            Adds the rounds from a backup. Any already on this phone stay as they are.
          </AppText>
          <ActionButton
            label="Choose backup file"
            icon="backup-restore"
            mode={years.length > 0 ? 'secondary' : 'primary'}
            isBusy={isRestoring}
            onPress={restoreBackup}
          />
        </Card>

        {years.length > 0 && (
          <>
            <SectionHeading title="For a spreadsheet" />
            <RowCard>
              {years.map((year) => (
                <CsvExportRow key={year} year={year} />
              ))}
            </RowCard>
          </>
        )}
      </PageScroll>
      {outcome && (
        <AppDialog title={outcome.title} onDismiss={dismissOutcome}>
          <AppText color="inkSecondary">{outcome.message}</AppText>
          <ActionButton label="OK" onPress={dismissOutcome} />
        </AppDialog>
      )}
    </Page>
  );
};

export default BackupScreen;
