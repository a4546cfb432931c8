import Page from '../../components/Page.jsx';
import TopBar from '../../components/TopBar.jsx';

// TODO: build this screen.
const SeasonStatsScreen = () => (
  <Page>
    <TopBar title="SeasonStats" />
  </Page>
);

export default SeasonStatsScreen;
