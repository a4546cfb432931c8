import RecordGate from '../../components/RecordGate.jsx';
import NewRoundForm from '../../components/Round/NewRoundForm.jsx';
import useRoundSetupSources from '../../hooks/round/useRoundSetupSources.js';

const NO_CARD_STATE = {
  title: 'No scorecard yet',
  message: 'You can keep score here once the club has published its 18 holes.',
};

const NewRoundScreen = () => {
  const { query, sources } = useRoundSetupSources();
  if (sources) return <NewRoundForm sources={sources} />;
  return (
    <RecordGate
      barTitle="New round"
      query={query}
      subject="the scorecard"
      illustration="bag"
      missingState={NO_CARD_STATE}
    />
  );
};

export default NewRoundScreen;
