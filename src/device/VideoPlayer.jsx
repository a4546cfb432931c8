import { useVideoPlayer, VideoView } from 'expo-video';
import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';
import { stylePropType } from '../constants/propTypes.constants.js';

const FULLSCREEN_OPTIONS = { enable: true, orientation: 'landscape' };

/** Plays `uri` with the system's controls as soon as it is ready. Unmounting releases the player. */
const VideoPlayer = ({ uri, style, onError }) => {
  // iOS cannot cache an HLS stream.
  const player = useVideoPlayer({ uri, useCaching: !uri.includes('.m3u8') });
  const hasStartedRef = useRef(false);

  useEffect(() => {
    function handleStatus({ status }) {
      if (status === 'error') onError();
      // 'readyToPlay' recurs after each seek, which must not undo a pause.
      if (status !== 'readyToPlay' || hasStartedRef.current) return;
      hasStartedRef.current = true;
      player.play();
    }
    const subscription = player.addListener('statusChange', handleStatus);
    handleStatus({ status: player.status });
    return () => subscription.remove();
  }, [onError, player]);

  return (
    <VideoView
      player={player}
      contentFit="contain"
      fullscreenOptions={FULLSCREEN_OPTIONS}
      allowsVideoFrameAnalysis={false}
      style={style}
    />
  );
};

VideoPlayer.propTypes = {
  uri: PropTypes.string.isRequired,
  style: stylePropType,
  onError: PropTypes.func.isRequired,
};

export default VideoPlayer;
