import Page from '../../components/Page.jsx';
import TopBar from '../../components/TopBar.jsx';

// TODO: build this screen.
const ProTipsScreen = () => (
  <Page>
    <TopBar title="ProTips" />
  </Page>
);

export default ProTipsScreen;
