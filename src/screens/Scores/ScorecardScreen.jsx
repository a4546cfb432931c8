import { useRoute } from '@react-navigation/native';
import RoundGate from '../../components/Round/RoundGate.jsx';
import Scorecard from '../../components/Round/Scorecard.jsx';

const ScorecardScreen = () => {
  const { roundId, view } = useRoute().params;
  const initialView = view === 'card' ? 'card' : 'hole';
  return (
    <RoundGate roundId={roundId} roundStatus="inProgress" barTitle="Scorecard">
      {(round) => <Scorecard key={round.id} round={round} initialView={initialView} />}
    </RoundGate>
  );
};

export default ScorecardScreen;
