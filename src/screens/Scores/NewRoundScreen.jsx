import Page from '../../components/Page.jsx';
import TopBar from '../../components/TopBar.jsx';

// TODO: build this screen.
const NewRoundScreen = () => (
  <Page>
    <TopBar title="NewRound" />
  </Page>
);

export default NewRoundScreen;
