import PropTypes from 'prop-types';
import { memo, useState } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { seasonCardPropType } from '../../constants/season.constants.js';
import { formatCardDate } from '../../helpers/seasonText.helper.js';
import useOpenSummary from '../../hooks/season/useOpenSummary.js';
import { styles } from '../../styles/season/roundRow.styles.js';
import AppText from '../AppText.jsx';
import Icon from '../Icon.jsx';
import IconAction from '../IconAction.jsx';
import Touchable from '../Touchable.jsx';
import RoundRow from './RoundRow.jsx';

/** A swipe reveals Delete. While `isEditing`, a delete button is shown without one. */
const SwipeableRoundRow = ({ card, isFirst, isLast, isEditing, onDelete }) => {
  const openSummary = useOpenSummary();
  const [isSwiped, setIsSwiped] = useState(false);

  const renderDeleteAction = (_progress, _translation, swipeable) => (
    <Touchable
      aria-hidden={!isSwiped}
      disabled={!isSwiped}
      onPress={() => {
        swipeable.close();
        onDelete(card);
      }}
      style={styles.swipeAction}
    >
      <Icon name="trash-can-outline" size={22} color="onAccent" />
      <AppText variant="captionStrong" color="onAccent">
        Delete
      </AppText>
    </Touchable>
  );

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={[styles.frame, isFirst && styles.firstFrame, isLast && styles.lastFrame]}
      childrenContainerStyle={[styles.surface, isSwiped && styles.swipedSurface]}
    >
      {/* With a mouse, the end of a swipe also counts as a press. */}
      <RoundRow
        card={card}
        hasChevron={!isEditing}
        onPress={isSwiped ? undefined : () => openSummary(card)}
      />
      {isEditing && (
        <IconAction
          icon="trash-can-outline"
          color="danger"
          label={`Delete the round of ${formatCardDate(card, 'D MMMM')}`}
          onPress={() => onDelete(card)}
          style={styles.editAction}
        />
      )}
    </Swipeable>
  );
};

SwipeableRoundRow.propTypes = {
  card: seasonCardPropType.isRequired,
  isFirst: PropTypes.bool.isRequired,
  isLast: PropTypes.bool.isRequired,
  isEditing: PropTypes.bool.isRequired,
  onDelete: PropTypes.func.isRequired,
};

export default memo(SwipeableRoundRow);
