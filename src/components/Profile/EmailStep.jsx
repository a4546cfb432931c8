import PropTypes from 'prop-types';
import { useWatch } from 'react-hook-form';
import useProfile from '../../hooks/profile/useProfile.js';
import ActionButton from '../ActionButton.jsx';
import AppText from '../AppText.jsx';
import FailureNotice from '../FailureNotice.jsx';
import SwitchRow from '../SwitchRow.jsx';
import EmailField from './EmailField.jsx';

const EmailStep = ({ signIn }) => {
  const { email: draftEmail, name: draftName } = useProfile().profile;
  const { email: typedEmail, isDraftOwner } = useWatch({ control: signIn.control });
  const isOtherGuest = draftEmail !== '' && typedEmail.trim().toLowerCase() !== draftEmail;
  const warning = `Signing in with this address removes the details saved here for ${draftEmail}.`;
  return (
    <>
      <AppText color="inkSecondary">
        The club sends a code to your inbox, so you need no password.
      </AppText>
      <EmailField
        control={signIn.control}
        hint={isOtherGuest ? warning : undefined}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={signIn.submitStep}
      />
      {draftName !== '' && draftEmail === '' && (
        <SwitchRow
          title={`I'm ${draftName}`}
          caption="If not, the details saved on this phone are removed"
          value={isDraftOwner}
          onChange={signIn.setIsDraftOwner}
        />
      )}
      <FailureNotice />
      <ActionButton label="Send code" isBusy={signIn.isBusy} onPress={signIn.submitStep} />
    </>
  );
};

EmailStep.propTypes = { signIn: PropTypes.object.isRequired };

export default EmailStep;
