import PropTypes from 'prop-types';
import ActionButton from '../ActionButton.jsx';
import AppDialog from '../AppDialog.jsx';
import CodeStep from './CodeStep.jsx';
import EmailStep from './EmailStep.jsx';
import NameStep from './NameStep.jsx';

const STEPS = {
  email: { title: 'Sign in to book', Step: EmailStep },
  code: { title: 'Check your e-mail', Step: CodeStep },
  name: { title: "What's your name?", Step: NameStep },
};

/** `signIn` is the result of useSignIn. */
const SignInDialog = ({ signIn }) => {
  if (!signIn.isOpen) return null;
  const { title, Step } = STEPS[signIn.step];
  return (
    <AppDialog title={title} onDismiss={signIn.closeDialog}>
      <Step signIn={signIn} />
      <ActionButton label="Not now" mode="secondary" onPress={signIn.closeDialog} />
    </AppDialog>
  );
};

SignInDialog.propTypes = { signIn: PropTypes.object.isRequired };

export default SignInDialog;
