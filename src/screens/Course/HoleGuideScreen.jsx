import Page from '../../components/Page.jsx';
import TopBar from '../../components/TopBar.jsx';

// TODO: build this screen.
const HoleGuideScreen = () => (
  <Page>
    <TopBar title="HoleGuide" />
  </Page>
);

export default HoleGuideScreen;
