import Page from '../../components/Page.jsx';
import TopBar from '../../components/TopBar.jsx';

// TODO: build this screen.
const PrivacyScreen = () => (
  <Page>
    <TopBar title="Privacy" />
  </Page>
);

export default PrivacyScreen;
