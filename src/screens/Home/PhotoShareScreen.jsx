import Page from '../../components/Page.jsx';
import TopBar from '../../components/TopBar.jsx';

// TODO: build this screen.
const PhotoShareScreen = () => (
  <Page>
    <TopBar title="PhotoShare" />
  </Page>
);

export default PhotoShareScreen;
