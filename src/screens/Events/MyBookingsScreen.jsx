import Page from '../../components/Page.jsx';
import TopBar from '../../components/TopBar.jsx';

// TODO: build this screen.
const MyBookingsScreen = () => (
  <Page>
    <TopBar title="MyBookings" />
  </Page>
);

export default MyBookingsScreen;
