import Page from '../../components/Page.jsx';
import TopBar from '../../components/TopBar.jsx';

// TODO: build this screen.
const PromotionScreen = () => (
  <Page>
    <TopBar title="Promotion" />
  </Page>
);

export default PromotionScreen;
