import PropTypes from 'prop-types';
import { View } from 'react-native';
import { roundPropType } from '../../constants/round.constants.js';
import { FORMAT_NAMES, scoreStoredRound } from '../../golf/index.js';
import {
  describeHoles,
  describeIndex,
  describeOptions,
  describePlayingHandicap,
  describeTees,
} from '../../helpers/roundText.helper.js';
import { joinDetails } from '../../helpers/text.helper.js';
import ActionButton from '../ActionButton.jsx';
import AppDialog from '../AppDialog.jsx';
import AppText from '../AppText.jsx';
import DetailRow from '../DetailRow.jsx';

const RoundOptionsDialog = ({ round, onOpenDialog, onDismiss }) => {
  const setup = joinDetails([
    FORMAT_NAMES[round.format],
    describeTees(round),
    describeHoles(round),
  ]);
  return (
    <AppDialog title="Round options" onDismiss={onDismiss}>
      <AppText variant="small" color="inkSecondary">
        {[setup, ...describeOptions(round)].join('\n')}
      </AppText>
      <View>
        {scoreStoredRound(round).players.map((card) => (
          <DetailRow
            key={card.id}
            icon="account-edit-outline"
            title={card.name}
            caption={joinDetails([describeIndex(card), describePlayingHandicap(card)])}
            onPress={() => onOpenDialog({ name: 'player', playerId: card.id })}
          />
        ))}
      </View>
      <ActionButton label="Close" mode="secondary" onPress={onDismiss} />
      <ActionButton
        label="Abandon round"
        mode="dangerText"
        onPress={() => onOpenDialog({ name: 'abandon' })}
      />
    </AppDialog>
  );
};

RoundOptionsDialog.propTypes = {
  round: roundPropType.isRequired,
  onOpenDialog: PropTypes.func.isRequired,
  onDismiss: PropTypes.func.isRequired,
};

export default RoundOptionsDialog;
