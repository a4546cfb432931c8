import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { roundPropType } from '../../constants/round.constants.js';
import { listRoundHoles, scoreStoredRound } from '../../golf/index.js';
import {
  describeHoleConcession,
  describePendingHole,
  describeStanding,
} from '../../helpers/roundStanding.helper.js';
import useScorecard from '../../hooks/round/useScorecard.js';
import { styles } from '../../styles/round/scorecard.styles.js';
import Page from '../Page.jsx';
import FullCard from './FullCard.jsx';
import HoleHeader from './HoleHeader.jsx';
import HoleScores from './HoleScores.jsx';
import SaveFailureNotice from './SaveFailureNotice.jsx';
import ScorecardBottomBar from './ScorecardBottomBar.jsx';
import ScorecardDialog from './ScorecardDialog.jsx';
import ScorecardTopBar from './ScorecardTopBar.jsx';
import StandingBar from './StandingBar.jsx';

const Scorecard = ({ round, initialView }) => {
  const scorecard = useScorecard(round.id, initialView);
  const { view, dialog, openDialog } = scorecard;
  const scrollRef = useRef(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [round.currentHole, view]);

  const { match } = scoreStoredRound(round);
  const teeName = round.players.find((player) => player.isOwner)?.tee ?? round.tee;
  const holes = listRoundHoles(round, teeName);
  const holeIndex = holes.findIndex((hole) => hole.number === round.currentHole);
  const isHoleView = view === 'hole';
  const concession = isHoleView ? describeHoleConcession(round) : null;
  const canConcede = Boolean(match && (!match.isDecided || match.concededBy || concession));
  return (
    <Page>
      <ScorecardTopBar
        view={view}
        onChangeView={scorecard.setView}
        onFinish={scorecard.requestFinish}
      />
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <SaveFailureNotice />
        {isHoleView && <HoleHeader roundId={round.id} teeName={teeName} {...holes[holeIndex]} />}
        <StandingBar
          text={describeStanding(round)}
          caption={concession ?? describePendingHole(round)}
          leader={match?.winner ?? match?.leader}
          canConcede={isHoleView && canConcede}
          onOpenDialog={openDialog}
        />
        {isHoleView ? (
          <HoleScores round={round} onChange={scorecard.changeScore} onOpenDialog={openDialog} />
        ) : (
          <FullCard round={round} onOpenHole={scorecard.openHole} onOpenDialog={openDialog} />
        )}
      </ScrollView>
      <ScorecardBottomBar
        isHoleView={isHoleView}
        previousHole={holes[holeIndex - 1]?.number}
        nextHole={holes[holeIndex + 1]?.number}
        canUndo={scorecard.canUndo}
        onGoToHole={scorecard.openHole}
        onUndo={scorecard.undoChange}
        onFinish={scorecard.requestFinish}
      />
      {dialog && <ScorecardDialog round={round} scorecard={scorecard} />}
    </Page>
  );
};

Scorecard.propTypes = {
  round: roundPropType.isRequired,
  initialView: PropTypes.oneOf(['hole', 'card']).isRequired,
};

export default Scorecard;
