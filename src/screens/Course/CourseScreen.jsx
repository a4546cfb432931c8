import Page from '../../components/Page.jsx';
import TopBar from '../../components/TopBar.jsx';

// TODO: build this screen.
const CourseScreen = () => (
  <Page>
    <TopBar title="Course" />
  </Page>
);

export default CourseScreen;
