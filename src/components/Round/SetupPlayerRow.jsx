import PropTypes from 'prop-types';
import { View } from 'react-native';
import { describeIndex, describePlayingHandicap } from '../../helpers/roundText.helper.js';
import { capitalise, joinDetails } from '../../helpers/text.helper.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import { styles } from '../../styles/round/newRound.styles.js';
import AppText from '../AppText.jsx';
import Badge from '../Badge.jsx';
import Icon from '../Icon.jsx';
import Touchable from '../Touchable.jsx';
import SideToggle from './SideToggle.jsx';

const SetupPlayerRow = ({ card, groupTee, onEdit, onChangeSide }) => {
  const { isLargeText } = useLayoutSize();
  const name = card.name || 'Add your name';
  const ownTee = card.tee !== groupTee && capitalise(`${card.tee} tees`);
  return (
    <View style={isLargeText ? styles.stackedPlayerRow : layoutStyles.row}>
      <Touchable onPress={onEdit} style={styles.player}>
        <View style={layoutStyles.fill}>
          <View style={layoutStyles.wrappingRow}>
            <AppText
              variant="bodyStrong"
              color={card.name ? 'ink' : 'accent'}
              style={layoutStyles.shrink}
            >
              {name}
            </AppText>
            {card.isOwner && <Badge label="You" tone="neutral" />}
          </View>
          <AppText variant="small" color="inkSecondary">
            {joinDetails([describeIndex(card), describePlayingHandicap(card), ownTee])}
          </AppText>
        </View>
        {!card.side && <Icon name="pencil-outline" color="inkSecondary" />}
      </Touchable>
      {card.side && (
        <SideToggle label={card.name || 'You'} value={card.side} onChange={onChangeSide} />
      )}
    </View>
  );
};

SetupPlayerRow.propTypes = {
  card: PropTypes.shape({
    name: PropTypes.string.isRequired,
    tee: PropTypes.string.isRequired,
    side: PropTypes.string,
    isOwner: PropTypes.bool.isRequired,
  }).isRequired,
  groupTee: PropTypes.string.isRequired,
  onEdit: PropTypes.func.isRequired,
  onChangeSide: PropTypes.func.isRequired,
};

export default SetupPlayerRow;
