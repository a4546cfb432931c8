import { formatCount } from '../../helpers/text.helper.js';
import useRoundsInProgress from '../../hooks/round/useRoundsInProgress.js';
import Notice from '../Notice.jsx';
import ResumeRoundCard from './ResumeRoundCard.jsx';
import SaveFailureNotice from './SaveFailureNotice.jsx';

/** A card for each round in progress, or nothing. The parent supplies the gap between them. */
const ResumeRoundCards = () => {
  const { rounds, unreadableCount } = useRoundsInProgress();
  return (
    <>
      <SaveFailureNotice />
      {rounds.map((round) => (
        <ResumeRoundCard key={round.id} round={round} />
      ))}
      {unreadableCount > 0 && (
        <Notice
          icon="file-alert-outline"
          title={`${formatCount(unreadableCount, 'round')} in progress can't be opened`}
          message="Nothing has been deleted. Updating Marram may help."
        />
      )}
    </>
  );
};

export default ResumeRoundCards;
