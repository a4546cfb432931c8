import Page from '../../components/Page.jsx';
import TopBar from '../../components/TopBar.jsx';

// TODO: build this screen.
const DiningScreen = () => (
  <Page>
    <TopBar title="Dining" />
  </Page>
);

export default DiningScreen;
