import dayjs from 'dayjs';
import { describeScoreOnDate } from '../../helpers/photoFrame.helper.js';
import useRounds from '../round/useRounds.js';
import useRoundsInProgress from '../round/useRoundsInProgress.js';
import useClub from '../useClub.js';

/** What the frame prints. Today is the phone's date, as it is for a new round. */
const useFrameDetails = () => {
  const { club, now } = useClub();
  const today = dayjs(now);
  const rounds = [...useRoundsInProgress().rounds, ...useRounds(today.year()).rounds];
  return {
    clubName: club?.name,
    dateText: today.format('D MMMM YYYY'),
    score: describeScoreOnDate(rounds, today.format('YYYY-MM-DD')),
  };
};

export default useFrameDetails;
