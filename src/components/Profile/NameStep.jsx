import PropTypes from 'prop-types';
import ActionButton from '../ActionButton.jsx';
import AppText from '../AppText.jsx';
import NameField from './NameField.jsx';

const NameStep = ({ signIn }) => (
  <>
    <AppText color="inkSecondary">{"It goes on the club's guest list. We only ask once."}</AppText>
    <NameField
      control={signIn.control}
      autoFocus
      enterKeyHint="done"
      onSubmitEditing={signIn.submitStep}
    />
    <ActionButton label="Continue" isBusy={signIn.isBusy} onPress={signIn.submitStep} />
  </>
);

NameStep.propTypes = { signIn: PropTypes.object.isRequired };

export default NameStep;
