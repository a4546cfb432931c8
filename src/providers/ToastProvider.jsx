import PropTypes from 'prop-types';
import { lazy, Suspense, useMemo, useState } from 'react';
import { ToastContext } from '../context/Toast.context.js';

// The toast library brings several icon sets, so it loads with the first toast.
const ToastHost = lazy(() => import('../components/ToastHost.jsx'));

const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);
  const actions = useMemo(
    () => ({
      showSuccess: (text) => setToast({ type: 'success', text }),
      showError: (text) => setToast({ type: 'error', text }),
    }),
    [],
  );
  return (
    <ToastContext value={actions}>
      {children}
      <Suspense>{toast && <ToastHost toast={toast} />}</Suspense>
    </ToastContext>
  );
};

ToastProvider.propTypes = { children: PropTypes.node.isRequired };

export default ToastProvider;
