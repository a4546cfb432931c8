import PropTypes from 'prop-types';
import { memo } from 'react';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import ActionButton from '../ActionButton.jsx';
import IconAction from '../IconAction.jsx';
import PinnedBar from '../PinnedBar.jsx';

/** The main action is Next hole in the hole view, and Finish on the last hole or the full card. */
const ScorecardBottomBar = (props) => {
  const { isHoleView, previousHole, nextHole, canUndo, onGoToHole, onUndo, onFinish } = props;
  const { isLargeText, isNarrow } = useLayoutSize();
  const undoProps = { icon: 'undo', label: 'Undo', disabled: !canUndo, onPress: onUndo };
  return (
    <PinnedBar>
      {isHoleView && (
        <IconAction
          icon="chevron-left"
          label="Previous hole"
          mode="outlined"
          disabled={!previousHole}
          onPress={() => onGoToHole(previousHole)}
        />
      )}
      {isLargeText || isNarrow ? (
        <IconAction mode="outlined" {...undoProps} />
      ) : (
        <ActionButton mode="secondary" {...undoProps} />
      )}
      {isHoleView && nextHole ? (
        <ActionButton
          label={isLargeText ? 'Next' : 'Next hole'}
          trailingIcon="chevron-right"
          onPress={() => onGoToHole(nextHole)}
          style={layoutStyles.fill}
        />
      ) : (
        <ActionButton
          label={isLargeText ? 'Finish' : 'Finish round'}
          icon="flag-checkered"
          onPress={onFinish}
          style={layoutStyles.fill}
        />
      )}
    </PinnedBar>
  );
};

ScorecardBottomBar.propTypes = {
  isHoleView: PropTypes.bool.isRequired,
  previousHole: PropTypes.number,
  nextHole: PropTypes.number,
  canUndo: PropTypes.bool.isRequired,
  onGoToHole: PropTypes.func.isRequired,
  onUndo: PropTypes.func.isRequired,
  onFinish: PropTypes.func.isRequired,
};

export default memo(ScorecardBottomBar);
