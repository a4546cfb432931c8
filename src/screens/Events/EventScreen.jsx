import { useRoute } from '@react-navigation/native';
import EventPage from '../../components/Events/EventPage.jsx';
import RecordGate from '../../components/RecordGate.jsx';
import useEvent from '../../hooks/events/useEvent.js';

const MISSING_STATE = {
  title: "This event isn't listed",
  message: "It may have ended. Go back to see what's on.",
};

const EventScreen = () => {
  const { eventId } = useRoute().params;
  const { query, event, booking } = useEvent(eventId);
  if (event) return <EventPage key={eventId} query={query} event={event} booking={booking} />;
  return (
    <RecordGate
      barTitle="Event"
      query={query}
      subject="this event"
      illustration="club"
      skeletonLayout="picture"
      missingState={MISSING_STATE}
    />
  );
};

export default EventScreen;
