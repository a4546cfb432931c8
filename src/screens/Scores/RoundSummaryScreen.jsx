import { useRoute } from '@react-navigation/native';
import RoundGate from '../../components/Round/RoundGate.jsx';
import RoundSummary from '../../components/Round/RoundSummary.jsx';

const RoundSummaryScreen = () => {
  const { roundId } = useRoute().params;
  return (
    <RoundGate roundId={roundId} roundStatus="finished" barTitle="Round summary">
      {(round) => <RoundSummary round={round} />}
    </RoundGate>
  );
};

export default RoundSummaryScreen;
