import PropTypes from 'prop-types';
import { layoutStyles } from '../../styles/layout.styles.js';
import Card from '../Card.jsx';
import FormField from '../FormField.jsx';
import HandicapField from '../HandicapField.jsx';
import EmailField from './EmailField.jsx';
import NameField from './NameField.jsx';

const ProfileFields = ({ control, isSignedIn }) => (
  <Card style={layoutStyles.stack}>
    <NameField control={control} />
    <EmailField
      control={control}
      readOnly={isSignedIn}
      hint={isSignedIn ? 'To use another address, sign out first.' : undefined}
    />
    <FormField
      control={control}
      name="phone"
      label="Phone (optional)"
      inputMode="tel"
      autoComplete="tel"
    />
    <HandicapField
      control={control}
      name="handicapIndex"
      label="Handicap index (optional)"
      hint="From +10.0 to 54.0. It fills in your scorecards."
    />
  </Card>
);

ProfileFields.propTypes = {
  control: PropTypes.object.isRequired,
  isSignedIn: PropTypes.bool.isRequired,
};

export default ProfileFields;
