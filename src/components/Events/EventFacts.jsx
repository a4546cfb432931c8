import PropTypes from 'prop-types';
import { getEventStatus } from '../../../common/booking.js';
import { eventPropType } from '../../constants/eventPropTypes.constants.js';
import { getEventBadge } from '../../helpers/eventList.helper.js';
import {
  formatClubDay,
  formatClubDayAndTime,
  formatEventHours,
} from '../../helpers/eventTime.helper.js';
import { formatCount } from '../../helpers/text.helper.js';
import Badge from '../Badge.jsx';
import DetailRow from '../DetailRow.jsx';
import RowCard from '../RowCard.jsx';

const EventFacts = ({ event, now }) => {
  const isOpen = getEventStatus(event, now) === 'open';
  const capacityText = `Room for ${formatCount(event.capacity, 'guest')}`;
  return (
    <RowCard>
      <DetailRow
        icon="calendar-blank-outline"
        title={`${formatClubDay(event.startsAt)}, ${formatEventHours(event)}`}
        caption={isOpen ? `Book by ${formatClubDayAndTime(event.bookingCutoff)}` : undefined}
      />
      <DetailRow
        icon={event.venue ? 'map-marker-outline' : 'account-group-outline'}
        title={event.venue || capacityText}
        caption={event.venue ? capacityText : undefined}
      >
        <Badge {...getEventBadge(event, now)} />
      </DetailRow>
      {event.priceText ? (
        <DetailRow
          icon="tag-outline"
          title={event.priceText}
          caption="Nothing is paid in the app"
        />
      ) : null}
    </RowCard>
  );
};

EventFacts.propTypes = {
  event: eventPropType.isRequired,
  now: PropTypes.number.isRequired,
};

export default EventFacts;
