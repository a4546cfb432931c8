import { useContext } from 'react';
import { ToastContext } from '../context/Toast.context.js';

/** Returns `{ showSuccess(text), showError(text) }`. */
const useToast = () => useContext(ToastContext);

export default useToast;
