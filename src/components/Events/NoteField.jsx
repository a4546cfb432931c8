import PropTypes from 'prop-types';
import FormField from '../FormField.jsx';

// iOS scrolls a multiline input clear of the keyboard only if the input itself does not scroll.
const NoteField = ({ control }) => (
  <FormField
    control={control}
    name="note"
    label="Note for the club (optional)"
    placeholder="Diet, access, seating…"
    multiline
    scrollEnabled={false}
  />
);

NoteField.propTypes = { control: PropTypes.object.isRequired };

export default NoteField;
