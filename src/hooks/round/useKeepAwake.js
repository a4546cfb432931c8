import { useEffect, useId } from 'react';
import useCapabilities from '../useCapabilities.js';

/** Keeps the screen on while the component is mounted, which includes under a hole's guide. */
const useKeepAwake = () => {
  const { keepAwake } = useCapabilities();
  const tag = useId();
  useEffect(() => {
    keepAwake.activate(tag);
    return () => {
      keepAwake.deactivate(tag);
    };
  }, [keepAwake, tag]);
};

export default useKeepAwake;
