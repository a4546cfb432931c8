import { useNavigation } from '@react-navigation/native';
import { FlatList, View } from 'react-native';
import ActionButton from '../../components/ActionButton.jsx';
import ContentGate from '../../components/ContentGate.jsx';
import EventCard from '../../components/Events/EventCard.jsx';
import FreshnessNotice from '../../components/FreshnessNotice.jsx';
import Page from '../../components/Page.jsx';
import SectionHeading from '../../components/SectionHeading.jsx';
import TabHeading from '../../components/TabHeading.jsx';
import { ROUTES } from '../../constants/routes.constants.js';
import useEventList from '../../hooks/events/useEventList.js';
import usePageScrollProps from '../../hooks/usePageScrollProps.jsx';
import { layoutStyles } from '../../styles/layout.styles.js';

const EMPTY_STATE = {
  title: 'No upcoming events',
  message: "The club's next competitions, clinics and dinners appear here.",
};

const EventsScreen = () => {
  const navigation = useNavigation();
  const { query, rows } = useEventList();
  const scrollProps = usePageScrollProps({ endsAt: 'tabBar', query });

  const renderRow = ({ item: { heading, event, ...cardProps } }) => (
    <View style={layoutStyles.stack}>
      {heading && <SectionHeading title={heading} variant="label" />}
      <EventCard
        event={event}
        detail={event.priceText}
        onPress={() => navigation.navigate(ROUTES.EVENT, { eventId: event.id })}
        {...cardProps}
      />
    </View>
  );

  return (
    <Page>
      <FlatList
        {...scrollProps}
        data={rows}
        keyExtractor={({ event }) => event.id}
        renderItem={renderRow}
        ListHeaderComponent={
          <View style={layoutStyles.stack}>
            <TabHeading eyebrow="What's on" title="Events">
              <ActionButton
                label="My Bookings"
                mode="pill"
                icon="ticket-confirmation-outline"
                onPress={() => navigation.navigate(ROUTES.MY_BOOKINGS)}
              />
            </TabHeading>
            <FreshnessNotice query={query} />
          </View>
        }
        ListEmptyComponent={
          <ContentGate
            query={query}
            subject="events"
            illustration="club"
            emptyState={EMPTY_STATE}
          />
        }
      />
    </Page>
  );
};

export default EventsScreen;
