import PropTypes from 'prop-types';
import { useState } from 'react';
import { RoundsContext } from '../context/Rounds.context.js';
import useCapabilities from '../hooks/useCapabilities.js';
import { createRoundsStore } from '../services/rounds.store.js';

// The context value never changes: hooks subscribe to the part of the store that they read.
const RoundsProvider = ({ children }) => {
  const { storage } = useCapabilities();
  const [store] = useState(() => createRoundsStore(storage));
  return <RoundsContext value={store}>{children}</RoundsContext>;
};

RoundsProvider.propTypes = { children: PropTypes.node.isRequired };

export default RoundsProvider;
