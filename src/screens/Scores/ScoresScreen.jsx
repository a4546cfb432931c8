import Page from '../../components/Page.jsx';
import TopBar from '../../components/TopBar.jsx';

// TODO: build this screen.
const ScoresScreen = () => (
  <Page>
    <TopBar title="Scores" />
  </Page>
);

export default ScoresScreen;
