import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import useCapabilities from '../useCapabilities.js';

/** `status` is 'idle', 'playing' or 'failed'. Leaving the screen stops playback. */
const useFlyover = (flyoverUrl) => {
  const { clubService, video } = useCapabilities();
  const [status, setStatus] = useState('idle');
  const stopVideo = useCallback(() => setStatus('idle'), []);
  useFocusEffect(useCallback(() => stopVideo, [stopVideo]));

  return {
    status,
    video,
    uri: clubService.resolveMediaUrl(flyoverUrl),
    playVideo: () => setStatus('playing'),
    stopVideo,
    markFailed: () => setStatus('failed'),
  };
};

export default useFlyover;
