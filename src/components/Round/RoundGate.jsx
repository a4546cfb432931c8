import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { ROUTES } from '../../constants/routes.constants.js';
import useRound from '../../hooks/round/useRound.js';
import Page from '../Page.jsx';
import PageScroll from '../PageScroll.jsx';
import SkeletonCards from '../SkeletonCards.jsx';
import StateCard from '../StateCard.jsx';
import TopBar from '../TopBar.jsx';

const PROBLEMS = {
  missing: {
    title: "This round isn't on this phone",
    message: 'It may have been deleted. Your other rounds are under Scores.',
  },
  unreadable: {
    title: "This round can't be opened",
    message: 'It is still on this phone. Updating Marram may help.',
  },
  failed: {
    title: "Couldn't read your rounds",
    message: 'Nothing has been deleted. Please try again.',
  },
};

/**
 * Renders `children(round)` once the round is read. When its status is not `roundStatus`, as after
 * finishing or reopening it, the screen is replaced by the one for that status.
 */
const RoundGate = ({ roundId, roundStatus, barTitle, children }) => {
  const navigation = useNavigation();
  const { round, status, retry } = useRound(roundId);
  const actualStatus = round?.status ?? roundStatus;
  useEffect(() => {
    if (actualStatus === roundStatus) return;
    if (actualStatus === 'finished') navigation.replace(ROUTES.ROUND_SUMMARY, { roundId });
    else navigation.replace(ROUTES.SCORECARD, { roundId, view: 'card' });
  }, [actualStatus, navigation, roundId, roundStatus]);

  if (round) return children(round);
  const openScores = () => navigation.popTo(ROUTES.TABS, { screen: ROUTES.SCORES });
  const action =
    status === 'failed'
      ? { label: 'Retry', icon: 'refresh', onPress: retry }
      : { label: 'Go to Scores', onPress: openScores };
  return (
    <Page>
      <TopBar title={barTitle} />
      <PageScroll>
        {status === 'loading' ? (
          <SkeletonCards />
        ) : (
          <StateCard illustration="bag" action={action} {...PROBLEMS[status]} />
        )}
      </PageScroll>
    </Page>
  );
};

RoundGate.propTypes = {
  roundId: PropTypes.string.isRequired,
  roundStatus: PropTypes.oneOf(['inProgress', 'finished']).isRequired,
  barTitle: PropTypes.string.isRequired,
  children: PropTypes.func.isRequired,
};

export default RoundGate;
