import { createElement } from 'react';
import { View } from 'react-native';

/** A player that only exposes its props: a test reads `uri` and fires `error` on it. */
export const createVideoStandIn = () => ({
  Player: (props) => createElement(View, { testID: 'video-player', ...props }),
});
