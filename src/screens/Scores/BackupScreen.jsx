import Page from '../../components/Page.jsx';
import TopBar from '../../components/TopBar.jsx';

// TODO: build this screen.
const BackupScreen = () => (
  <Page>
    <TopBar title="Backup" />
  </Page>
);

export default BackupScreen;
