import PropTypes from 'prop-types';
import { View } from 'react-native';
import { roundPropType } from '../../constants/round.constants.js';
import { formatSideName } from '../../helpers/playerNames.helper.js';
import { styles } from '../../styles/round/dialog.styles.js';
import AppText from '../AppText.jsx';
import ChoicePill from '../ChoicePill.jsx';

/** Asks who won a match hole that one side has not scored. The answer is the side that gave it up. */
const HoleQuestion = ({ round, hole, unscoredSide, concededBy, onAnswer }) => {
  const question = `Who won hole ${hole}?`;
  const choices = [
    { value: 'B', label: formatSideName(round, 'A') },
    { value: 'A', label: formatSideName(round, 'B') },
    { value: 'both', label: 'Halved' },
  ];
  return (
    <View style={styles.question}>
      <AppText variant="bodyStrong">{question}</AppText>
      <AppText variant="small" color="sandInk">
        {`There is no score for ${formatSideName(round, unscoredSide)}.`}
      </AppText>
      <View role="radiogroup" aria-label={question} style={styles.choices}>
        {choices.map(({ value, label }) => (
          <ChoicePill
            key={value}
            label={label}
            isSelected={value === concededBy}
            onPress={() => onAnswer(value)}
          />
        ))}
      </View>
    </View>
  );
};

HoleQuestion.propTypes = {
  round: roundPropType.isRequired,
  hole: PropTypes.number.isRequired,
  unscoredSide: PropTypes.string.isRequired,
  concededBy: PropTypes.oneOf(['A', 'B', 'both']),
  onAnswer: PropTypes.func.isRequired,
};

export default HoleQuestion;
