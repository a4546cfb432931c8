import Page from '../../components/Page.jsx';
import TopBar from '../../components/TopBar.jsx';

// TODO: build this screen.
const EventScreen = () => (
  <Page>
    <TopBar title="Event" />
  </Page>
);

export default EventScreen;
