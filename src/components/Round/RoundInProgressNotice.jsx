import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.constants.js';
import useRoundsInProgress from '../../hooks/round/useRoundsInProgress.js';
import Notice from '../Notice.jsx';

const RoundInProgressNotice = () => {
  const navigation = useNavigation();
  const [round] = useRoundsInProgress().rounds;
  if (!round) return null;
  const resumeRound = () => navigation.replace(ROUTES.SCORECARD, { roundId: round.id });
  return (
    <Notice
      title="A round is in progress"
      message="It is kept if you start another."
      action={{ label: 'Resume', onPress: resumeRound }}
    />
  );
};

export default RoundInProgressNotice;
