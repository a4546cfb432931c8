import PropTypes from 'prop-types';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

// In screen points. A touch that moves further is a swipe.
const TOUCH_SLOP = 16;

/**
 * Covers its parent and calls `onTap({ x, y })`. A touch's location is relative to the innermost
 * view under the finger, so this has no children and reads the location where the touch starts.
 */
const TapSurface = ({ label, onTap }) => {
  const touchStartRef = useRef(null);

  function recordTouchStart({ nativeEvent: { locationX, locationY, pageX, pageY } }) {
    touchStartRef.current = { point: { x: locationX, y: locationY }, pageX, pageY };
  }

  function reportTap({ nativeEvent }) {
    const { point, pageX, pageY } = touchStartRef.current;
    const displacement = Math.hypot(nativeEvent.pageX - pageX, nativeEvent.pageY - pageY);
    if (displacement <= TOUCH_SLOP) onTap(point);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onStartShouldSetResponder={() => true}
      onResponderGrant={recordTouchStart}
      onResponderRelease={reportTap}
      style={StyleSheet.absoluteFill}
    />
  );
};

TapSurface.propTypes = { label: PropTypes.string.isRequired, onTap: PropTypes.func.isRequired };

export default TapSurface;
