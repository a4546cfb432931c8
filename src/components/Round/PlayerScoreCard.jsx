import PropTypes from 'prop-types';
import { memo } from 'react';
import { View } from 'react-native';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import { styles } from '../../styles/round/playerScoreCard.styles.js';
import AppText from '../AppText.jsx';
import Card from '../Card.jsx';
import SideBadge from './SideBadge.jsx';
import StrokesReceived from './StrokesReceived.jsx';
import StrokeStepper from './StrokeStepper.jsx';

const REGULAR_LAYOUT_MIN_WIDTH = 390;

function chooseLayout({ width, isNarrow, isLargeText }) {
  if (isNarrow || isLargeText) return 'stacked';
  return width < REGULAR_LAYOUT_MIN_WIDTH ? 'compact' : 'regular';
}

/** Every prop is a primitive or a stable function, so a score re-renders only its player's card. */
const PlayerScoreCard = (props) => {
  const {
    shortName,
    side,
    strokesReceived,
    headline,
    detail,
    totals,
    progress,
    isNext,
    ...stepperProps
  } = props;
  const { name, isPlayed } = props;
  const layout = chooseLayout(useLayoutSize());
  const isStacked = layout === 'stacked';
  const totalsText = totals ? (
    <AppText variant="smallStrong">
      {totals}
      {progress && <AppText variant="caption" color="inkSecondary">{` ${progress}`}</AppText>}
    </AppText>
  ) : null;
  return (
    <Card role="group" aria-label={name} style={[styles.card, isNext && styles.next]}>
      <View style={layoutStyles.row}>
        <View style={[layoutStyles.row, layoutStyles.fill]}>
          {side && <SideBadge side={side} />}
          <AppText variant="bodyStrong" numberOfLines={1} style={layoutStyles.shrink}>
            {shortName}
          </AppText>
          {strokesReceived !== 0 && (
            <StrokesReceived count={strokesReceived} hasCaption={isStacked || !progress} />
          )}
        </View>
        {!isStacked && totalsText}
      </View>
      <View style={isStacked ? styles.stackedEntry : styles.entry}>
        <View
          accessible
          aria-live="polite"
          style={isStacked ? layoutStyles.wrappingRow : layoutStyles.fill}
        >
          <AppText
            variant={isPlayed ? 'figureSmall' : 'bodyStrong'}
            color={isPlayed ? 'ink' : 'accent'}
            style={styles.headline}
          >
            {headline}
          </AppText>
          <AppText variant={layout === 'compact' ? 'caption' : 'small'} color="inkSecondary">
            {detail}
          </AppText>
        </View>
        <StrokeStepper layout={layout} {...stepperProps} />
      </View>
      {isStacked && totalsText}
    </Card>
  );
};

PlayerScoreCard.propTypes = {
  name: PropTypes.string.isRequired,
  shortName: PropTypes.string.isRequired,
  side: PropTypes.string,
  strokesReceived: PropTypes.number.isRequired,
  headline: PropTypes.string.isRequired,
  detail: PropTypes.string.isRequired,
  totals: PropTypes.string.isRequired,
  /** Beside the name it takes the width that the stroke dots' caption would need. */
  progress: PropTypes.string,
  isPlayed: PropTypes.bool.isRequired,
  isNext: PropTypes.bool.isRequired,
};

export default memo(PlayerScoreCard);
