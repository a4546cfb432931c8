import PropTypes from 'prop-types';
import { View } from 'react-native';
import { SIGN_IN_CODE } from '../../../common/limits.js';
import useNow from '../../hooks/useNow.js';
import { styles } from '../../styles/profile/signInDialog.styles.js';
import ActionButton from '../ActionButton.jsx';
import AppText from '../AppText.jsx';
import FormField from '../FormField.jsx';

// Keeps all six digits in view on a 320-point phone.
const MAX_CODE_SCALE = 1.5;

const CodeStep = ({ signIn }) => {
  const { email, resendAt } = signIn.sentCode;
  const now = useNow(1000);
  const waitSeconds = Math.min(Math.ceil((resendAt - now) / 1000), SIGN_IN_CODE.resendSeconds);
  return (
    <>
      <AppText color="inkSecondary">
        Enter the code sent to {email}. It works for {SIGN_IN_CODE.lifetimeMinutes} minutes.
      </AppText>
      <FormField
        control={signIn.control}
        name="code"
        label="Sign-in code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        maxFontSizeMultiplier={MAX_CODE_SCALE}
        contentStyle={styles.code}
        onChangeText={signIn.changeCode}
        onSubmitEditing={signIn.submitStep}
      />
      <View>
        <ActionButton
          label={waitSeconds > 0 ? `Send a new code in ${waitSeconds} s` : 'Send a new code'}
          mode="text"
          disabled={waitSeconds > 0}
          onPress={signIn.resendCode}
        />
        <ActionButton label="Use another address" mode="text" onPress={signIn.changeEmail} />
      </View>
      <ActionButton label="Continue" isBusy={signIn.isBusy} onPress={signIn.submitStep} />
    </>
  );
};

CodeStep.propTypes = { signIn: PropTypes.object.isRequired };

export default CodeStep;
