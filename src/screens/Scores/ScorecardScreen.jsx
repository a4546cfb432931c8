import Page from '../../components/Page.jsx';
import TopBar from '../../components/TopBar.jsx';

// TODO: build this screen.
const ScorecardScreen = () => (
  <Page>
    <TopBar title="Scorecard" />
  </Page>
);

export default ScorecardScreen;
