import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { roundPropType } from '../../constants/round.constants.js';
import { reviewRound } from '../../golf/index.js';
import { hasAnyScore } from '../../helpers/roundStanding.helper.js';
import { formatPlayerNames } from '../../helpers/playerNames.helper.js';
import { formatHoleRange } from '../../helpers/roundText.helper.js';
import { capitalise, joinDetails } from '../../helpers/text.helper.js';
import ActionButton from '../ActionButton.jsx';
import AppDialog from '../AppDialog.jsx';
import AppText from '../AppText.jsx';
import DetailRow from '../DetailRow.jsx';
import HoleQuestion from './HoleQuestion.jsx';

function describeGap(round, { playerIds, isHalved }) {
  const isEveryone = playerIds.length === round.players.length;
  const missingScores = isEveryone
    ? 'No scores'
    : `No score for ${formatPlayerNames(round, playerIds)}`;
  return joinDetails([missingScores, isHalved && 'Counts as halved']);
}

const FinishReviewDialog = ({ round, onOpenHole, onFinish, onAbandon, onDismiss }) => {
  const { gaps, questions } = reviewRound(round);
  const [concededHoles, setConcededHoles] = useState({});
  return (
    <AppDialog title="Some scores are missing" onDismiss={onDismiss}>
      <AppText color="inkSecondary">
        Tap a hole to fill it in, or finish with the holes you played.
      </AppText>
      <View>
        {gaps.map((gap) => (
          <DetailRow
            key={gap.firstHole}
            icon="flag-outline"
            title={capitalise(formatHoleRange(gap))}
            caption={describeGap(round, gap)}
            onPress={() => onOpenHole(gap.firstHole)}
          />
        ))}
      </View>
      {questions.map((question) => (
        <HoleQuestion
          key={question.hole}
          round={round}
          concededBy={concededHoles[question.hole]}
          onAnswer={(side) => setConcededHoles({ ...concededHoles, [question.hole]: side })}
          {...question}
        />
      ))}
      <ActionButton
        label="Finish anyway"
        disabled={questions.some(({ hole }) => !concededHoles[hole])}
        onPress={() => onFinish(concededHoles)}
      />
      <ActionButton label="Keep scoring" mode="secondary" onPress={onDismiss} />
      {!hasAnyScore(round) && (
        <ActionButton label="Abandon round" mode="dangerText" onPress={onAbandon} />
      )}
    </AppDialog>
  );
};

FinishReviewDialog.propTypes = {
  round: roundPropType.isRequired,
  onOpenHole: PropTypes.func.isRequired,
  onFinish: PropTypes.func.isRequired,
  onAbandon: PropTypes.func.isRequired,
  onDismiss: PropTypes.func.isRequired,
};

export default FinishReviewDialog;
