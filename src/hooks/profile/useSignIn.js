import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { SIGN_IN_CODE } from '../../../common/limits.js';
import { SIGN_IN_STEP_SCHEMAS } from '../../helpers/guestForms.schema.js';
import { describeFailure } from '../../helpers/refusal.helper.js';
import useCapabilities from '../useCapabilities.js';
import useServiceAction from '../useServiceAction.js';
import useGuestStores from './useGuestStores.js';
import useProfile from './useProfile.js';

const EMPTY_VALUES = { email: '', isDraftOwner: true, code: '', name: '' };

/** Requests a code for `email`, and resolves to the seconds until another can be requested. */
async function requestCode(clubService, email) {
  try {
    await clubService.requestCode(email);
    return SIGN_IN_CODE.resendSeconds;
  } catch (error) {
    // A wait this short means that a code was sent within the last minute and is still valid.
    const waitSeconds = error.problem?.retryAfterSeconds;
    if (waitSeconds <= SIGN_IN_CODE.resendSeconds) return waitSeconds;
    throw error;
  }
}

function getStep(isSignedIn, sentCode) {
  if (sentCode) return 'code';
  return isSignedIn ? 'name' : 'email';
}

/**
 * The state of a SignInDialog. `requireSignIn(onReady)` calls `onReady` as soon as the guest is
 * signed in and has a name. Closing the dialog keeps what was typed.
 */
const useSignIn = () => {
  const { clock, clubService } = useCapabilities();
  const { guestStore } = useGuestStores();
  const { isSignedIn, saveProfile } = useProfile();
  const [isOpen, setIsOpen] = useState(false);
  const pendingCallback = useRef(null);
  const [sentCode, setSentCode] = useState(null);
  // A code works once, so its token is kept for a retry if loading the account fails.
  const verifiedToken = useRef(null);

  const step = getStep(isSignedIn, sentCode);
  const form = useForm({
    resolver: zodResolver(SIGN_IN_STEP_SCHEMAS[step]),
    defaultValues: EMPTY_VALUES,
  });
  const getProfile = () => guestStore.getGuest().profile;

  const { runAction, isBusy } = useServiceAction((task) =>
    task().catch((error) => {
      const { title, message } = describeFailure(error);
      form.setError(step, { message: `${title}. ${message}` });
    }),
  );

  function closeDialog() {
    pendingCallback.current = null;
    setIsOpen(false);
  }

  function finishSignIn() {
    pendingCallback.current?.();
    closeDialog();
    form.reset(EMPTY_VALUES);
  }

  async function sendCode({ email }) {
    const waitSeconds = await requestCode(clubService, email);
    verifiedToken.current = null;
    form.resetField('code');
    setSentCode({ email, resendAt: clock.now() + waitSeconds * 1000 });
  }

  async function verifyCode({ code }) {
    verifiedToken.current ??= (await clubService.verifyCode(sentCode.email, code)).token;
    if (!form.getValues('isDraftOwner')) await guestStore.dispatch({ type: 'draftDiscarded' });
    await guestStore.signIn(verifiedToken.current);
    setSentCode(null);
    if (getProfile().name) finishSignIn();
  }

  async function saveName({ name }) {
    await saveProfile({ name });
    // The confirmation e-mail greets the guest by name, so it is uploaded before any booking.
    await guestStore.waitForSync();
    finishSignIn();
  }

  function submitStep() {
    const handlers = { email: sendCode, code: verifyCode, name: saveName };
    return runAction(form.handleSubmit(handlers[step]));
  }

  function changeCode(text) {
    // A pasted code can bring spaces or the words around it.
    const code = text.replace(/\D/g, '');
    form.setValue('code', code);
    form.clearErrors('code');
    if (code.length === SIGN_IN_CODE.length) submitStep();
  }

  function requireSignIn(onReady) {
    if (isSignedIn && getProfile().name) {
      onReady?.();
      return;
    }
    if (!form.getFieldState('email').isDirty) form.setValue('email', getProfile().email);
    pendingCallback.current = onReady;
    setIsOpen(true);
  }

  return {
    requireSignIn,
    isOpen,
    step,
    sentCode,
    control: form.control,
    isBusy,
    submitStep,
    changeCode,
    setIsDraftOwner: (isDraftOwner) => form.setValue('isDraftOwner', isDraftOwner),
    resendCode: () => runAction(() => sendCode(sentCode)),
    changeEmail: () => setSentCode(null),
    closeDialog,
  };
};

export default useSignIn;
