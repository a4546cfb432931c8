import PropTypes from 'prop-types';
import { eventPropType } from '../../constants/eventPropTypes.constants.js';
import { formatOfferTerms } from '../../helpers/bookingOffer.helper.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import Card from '../Card.jsx';
import Footnote from '../Footnote.jsx';
import SwitchRow from '../SwitchRow.jsx';
import NoteField from './NoteField.jsx';
import PartySizeStepper from './PartySizeStepper.jsx';

/** `form` is the result of useBookingForm, with an `offer`. */
const BookingForm = ({ event, form, now }) => {
  const { offer } = form;
  return (
    <>
      <Card style={layoutStyles.stack}>
        <PartySizeStepper
          value={offer.partySize}
          range={offer.range}
          caption={offer.limitText}
          onChange={form.setPartySize}
        />
        {offer.isWaitingListOptional && (
          <SwitchRow
            title={`We're more than ${event.placesLeft}`}
            caption="Put the whole party on the waiting list"
            value={offer.isWaitingList}
            onChange={form.setIsWaitingList}
          />
        )}
        <NoteField control={form.control} />
      </Card>
      <Footnote>{formatOfferTerms(event, offer, now)}</Footnote>
    </>
  );
};

BookingForm.propTypes = {
  event: eventPropType.isRequired,
  form: PropTypes.object.isRequired,
  now: PropTypes.number.isRequired,
};

export default BookingForm;
