import PropTypes from 'prop-types';
import { memo } from 'react';
import { View } from 'react-native';
import { STROKE_RANGE } from '../../golf/index.js';
import { describeStrokes } from '../../helpers/holeScoreText.helper.js';
import { KEY_HEIGHT, styles } from '../../styles/round/strokeStepper.styles.js';
import AppText from '../AppText.jsx';
import Icon from '../Icon.jsx';
import IconAction from '../IconAction.jsx';
import Touchable from '../Touchable.jsx';
import ScoreMark from './ScoreMark.jsx';

const KEY_LABEL_SCALE = 1.25;

/** From empty, the middle key enters par, minus a birdie and plus a bogey. */
const StrokeStepper = (props) => {
  const { playerId, name, hole, par, strokes, isPlayed, layout, onChange, onOpenDialog } = props;
  const isPickUp = isPlayed && strokes === null;
  const pickUpColor = isPickUp ? 'onAccent' : 'inkSecondary';
  const stepKeyStyle = [styles.key, styles.stepKey, styles[layout]];
  const stepStrokes = (step) => onChange({ type: 'stepStrokes', playerId, hole, step });
  const togglePickUp = () =>
    onChange({ type: 'setStrokes', playerId, hole, strokes: isPickUp ? undefined : null });

  return (
    <View style={styles.stepper}>
      <Touchable
        role="checkbox"
        aria-label={`Pick up, ${name}`}
        aria-checked={isPickUp}
        onPress={togglePickUp}
        style={[styles.key, styles.pickUpKey, styles[layout], isPickUp && styles.pickedUp]}
      >
        <Icon name="hand-back-right-outline" color={pickUpColor} />
        <AppText
          variant="captionStrong"
          color={pickUpColor}
          maxFontSizeMultiplier={KEY_LABEL_SCALE}
        >
          Pick up
        </AppText>
      </Touchable>
      <IconAction
        icon="minus"
        label={`One fewer, ${name}`}
        color="accent"
        disabled={strokes === STROKE_RANGE.min}
        onPress={() => stepStrokes(-1)}
        style={stepKeyStyle}
      />
      {isPlayed ? (
        <Touchable
          aria-label={`${name}, ${describeStrokes({ isPlayed, isPickUp, strokes })}`}
          accessibilityHint="Changes or clears the score"
          onPress={() => onOpenDialog({ name: 'score', playerId, hole })}
          style={[styles.key, (isPickUp || strokes === par) && styles.unmarkedValue]}
        >
          <ScoreMark strokes={strokes} par={par} size={KEY_HEIGHT} />
        </Touchable>
      ) : (
        <Touchable
          aria-label={`${par}, par, ${name}`}
          onPress={() => stepStrokes(0)}
          style={[styles.key, styles.emptyValue]}
        >
          <AppText color="inkSecondary" allowFontScaling={false} style={styles.emptyFigure}>
            {par}
          </AppText>
          <AppText
            variant="captionStrong"
            color="inkSecondary"
            maxFontSizeMultiplier={KEY_LABEL_SCALE}
          >
            Par
          </AppText>
        </Touchable>
      )}
      <IconAction
        icon="plus"
        label={`One more, ${name}`}
        color="accent"
        disabled={strokes === STROKE_RANGE.max}
        onPress={() => stepStrokes(1)}
        style={stepKeyStyle}
      />
    </View>
  );
};

StrokeStepper.propTypes = {
  playerId: PropTypes.string.isRequired,
  name: PropTypes.string.isRequired,
  hole: PropTypes.number.isRequired,
  par: PropTypes.number.isRequired,
  strokes: PropTypes.number,
  isPlayed: PropTypes.bool.isRequired,
  layout: PropTypes.oneOf(['regular', 'compact', 'stacked']).isRequired,
  onChange: PropTypes.func.isRequired,
  onOpenDialog: PropTypes.func.isRequired,
};

export default memo(StrokeStepper);
