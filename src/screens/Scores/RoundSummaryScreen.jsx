import Page from '../../components/Page.jsx';
import TopBar from '../../components/TopBar.jsx';

// TODO: build this screen.
const RoundSummaryScreen = () => (
  <Page>
    <TopBar title="RoundSummary" />
  </Page>
);

export default RoundSummaryScreen;
