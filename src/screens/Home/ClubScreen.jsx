import Page from '../../components/Page.jsx';
import TopBar from '../../components/TopBar.jsx';

// TODO: build this screen.
const ClubScreen = () => (
  <Page>
    <TopBar title="Club" />
  </Page>
);

export default ClubScreen;
