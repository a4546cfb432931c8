import Page from '../../components/Page.jsx';
import TopBar from '../../components/TopBar.jsx';

// TODO: build this screen.
const MenuScreen = () => (
  <Page>
    <TopBar title="Menu" />
  </Page>
);

export default MenuScreen;
