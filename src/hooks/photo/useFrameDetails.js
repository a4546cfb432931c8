import { describeScoreOnDate } from '../../helpers/photoFrame.helper.js';
import { formatRoundDate } from '../../helpers/roundText.helper.js';
import useClubToday from '../round/useClubToday.js';
import useRounds from '../round/useRounds.js';
import useRoundsInProgress from '../round/useRoundsInProgress.js';
import useCurrentYear from '../season/useCurrentYear.js';
import useClubContent from '../useClubContent.js';

/** What the frame prints. Today is the club's date, as it is for a new round. */
const useFrameDetails = () => {
  const { data: club } = useClubContent('club');
  const today = useClubToday();
  const { rounds: roundsInProgress } = useRoundsInProgress();
  const { rounds: finishedRounds } = useRounds(useCurrentYear());
  return {
    clubName: club?.name,
    dateText: formatRoundDate(today, 'D MMMM YYYY'),
    score: describeScoreOnDate([...roundsInProgress, ...finishedRounds], today),
  };
};

export default useFrameDetails;
