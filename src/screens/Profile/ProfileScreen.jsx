import Page from '../../components/Page.jsx';
import TopBar from '../../components/TopBar.jsx';

// TODO: build this screen.
const ProfileScreen = () => (
  <Page>
    <TopBar title="Profile" />
  </Page>
);

export default ProfileScreen;
