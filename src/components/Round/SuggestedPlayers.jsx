import PropTypes from 'prop-types';
import { View } from 'react-native';
import { setupPropType, setupSourcesPropType } from '../../constants/round.constants.js';
import { listSuggestedPlayers } from '../../helpers/roundSetup.helper.js';
import { styles } from '../../styles/round/newRound.styles.js';
import ChoicePill from '../ChoicePill.jsx';
import Icon from '../Icon.jsx';

/** One tap adds a recent partner, or the whole of the last group. */
const SuggestedPlayers = ({ setup, sources, dispatch }) => {
  const { owner, history } = sources;
  const players = listSuggestedPlayers(setup, owner, history);
  if (players.length === 0) return null;
  const canRepeatGroup =
    setup.players.every((player) => player.isOwner) && history.lastGroup.length > 2;
  return (
    <View role="group" aria-label="Recent partners" style={styles.suggestions}>
      {canRepeatGroup && (
        <ChoicePill
          role="button"
          label="Same group as last time"
          leading={<Icon name="history" size={18} color="accent" />}
          onPress={() => dispatch({ type: 'repeatGroup', group: history.lastGroup })}
        />
      )}
      {players.map((player) => (
        <ChoicePill
          key={`${player.isOwner}-${player.name}`}
          role="button"
          label={player.isOwner ? 'You' : player.name}
          leading={<Icon name="plus" size={18} color="accent" />}
          onPress={() => dispatch({ type: 'addPlayer', player })}
        />
      ))}
    </View>
  );
};

SuggestedPlayers.propTypes = {
  setup: setupPropType.isRequired,
  sources: setupSourcesPropType.isRequired,
  dispatch: PropTypes.func.isRequired,
};

export default SuggestedPlayers;
