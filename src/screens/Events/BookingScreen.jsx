import Page from '../../components/Page.jsx';
import TopBar from '../../components/TopBar.jsx';

// TODO: build this screen.
const BookingScreen = () => (
  <Page>
    <TopBar title="Booking" />
  </Page>
);

export default BookingScreen;
