import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import ContentGate from '../../components/ContentGate.jsx';
import AttemptCard from '../../components/Events/AttemptCard.jsx';
import BookingCard from '../../components/Events/BookingCard.jsx';
import FreshnessNotice from '../../components/FreshnessNotice.jsx';
import Page from '../../components/Page.jsx';
import SignInGate from '../../components/Profile/SignInGate.jsx';
import SegmentedControl from '../../components/SegmentedControl.jsx';
import TopBar from '../../components/TopBar.jsx';
import { ROUTES } from '../../constants/routes.constants.js';
import { splitBookings } from '../../helpers/booking.helper.js';
import useAttempts from '../../hooks/events/useAttempts.js';
import useBookings from '../../hooks/events/useBookings.js';
import useNow from '../../hooks/useNow.js';
import usePageScrollProps from '../../hooks/usePageScrollProps.jsx';
import { layoutStyles } from '../../styles/layout.styles.js';

const TITLE = 'My Bookings';

const PERIOD_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

const EMPTY_STATES = {
  upcoming: {
    title: 'No upcoming bookings',
    message: 'Book an event and its reference is kept here, even with no signal.',
  },
  past: { title: 'No past bookings', message: 'Bookings move here once their event has ended.' },
};

const MyBookingsScreen = () => {
  const navigation = useNavigation();
  const query = useBookings();
  const { attempts, dismissAttempt } = useAttempts();
  const [period, setPeriod] = useState('upcoming');
  const bookings = splitBookings(query.data ?? [], useNow())[period];
  const scrollProps = usePageScrollProps({ query });
  const shownAttempts = period === 'upcoming' ? attempts : [];

  const openEvents = () => navigation.popTo(ROUTES.TABS, { screen: ROUTES.EVENTS });
  const openEvent = ({ eventId }) => navigation.navigate(ROUTES.EVENT, { eventId }, { pop: true });
  const emptyState = {
    ...EMPTY_STATES[period],
    action: { label: "See what's on", onPress: openEvents },
  };

  return (
    <SignInGate barTitle={TITLE}>
      <Page>
        <TopBar title={TITLE} />
        <FlatList
          {...scrollProps}
          data={bookings}
          renderItem={({ item }) => <BookingCard booking={item} isPast={period === 'past'} />}
          ListHeaderComponent={
            <View style={layoutStyles.stack}>
              <SegmentedControl
                label="Bookings to show"
                options={PERIOD_OPTIONS}
                value={period}
                onChange={setPeriod}
              />
              <FreshnessNotice query={query} />
              {shownAttempts.map((attempt) => (
                <AttemptCard
                  key={attempt.eventId}
                  attempt={attempt}
                  onOpenEvent={() => openEvent(attempt)}
                  onDismiss={() => dismissAttempt(attempt)}
                />
              ))}
            </View>
          }
          ListEmptyComponent={
            shownAttempts.length > 0 ? null : (
              <ContentGate
                query={query}
                subject="your bookings"
                illustration="table"
                emptyState={emptyState}
              />
            )
          }
        />
      </Page>
    </SignInGate>
  );
};

export default MyBookingsScreen;
