import Page from '../../components/Page.jsx';
import TopBar from '../../components/TopBar.jsx';

// TODO: build this screen.
const EventsScreen = () => (
  <Page>
    <TopBar title="Events" />
  </Page>
);

export default EventsScreen;
