import { useContext, useEffect } from 'react';
import { DialogContext } from '../context/Dialog.context.js';

/** Tells DialogProvider that a dialog is open for as long as the caller is mounted. */
const useDialogRegistration = () => {
  const registerDialog = useContext(DialogContext);
  useEffect(() => registerDialog(), [registerDialog]);
};

export default useDialogRegistration;
