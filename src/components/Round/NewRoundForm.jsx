import { useState } from 'react';
import { setupSourcesPropType } from '../../constants/round.constants.js';
import { findSidesProblem, hasTypedPartner } from '../../helpers/roundSetup.helper.js';
import useNewRound from '../../hooks/round/useNewRound.js';
import { styles } from '../../styles/round/newRound.styles.js';
import ActionButton from '../ActionButton.jsx';
import AppText from '../AppText.jsx';
import DiscardGuard from '../DiscardGuard.jsx';
import Page from '../Page.jsx';
import PageScroll from '../PageScroll.jsx';
import PinnedBar from '../PinnedBar.jsx';
import TopBar from '../TopBar.jsx';
import RoundInProgressNotice from './RoundInProgressNotice.jsx';
import SetupCourseRating from './SetupCourseRating.jsx';
import SetupDateAndHoles from './SetupDateAndHoles.jsx';
import SetupFormat from './SetupFormat.jsx';
import SetupPlayerDialog from './SetupPlayerDialog.jsx';
import SetupPlayers from './SetupPlayers.jsx';
import SetupTees from './SetupTees.jsx';

const NewRoundForm = ({ sources }) => {
  const { setup, dispatch, round, previewRound, hasStarted, startRound } = useNewRound(sources);
  const [editedIndex, setEditedIndex] = useState(null);
  const sidesProblem = findSidesProblem(setup);
  const unnamedIndex = setup.players.findIndex((player) => player.name === '');
  return (
    <Page>
      <TopBar title="New round" />
      <PageScroll contentContainerStyle={styles.content}>
        {!hasStarted && <RoundInProgressNotice />}
        <SetupDateAndHoles setup={setup} today={sources.today} dispatch={dispatch} />
        <SetupTees setup={setup} sources={sources} dispatch={dispatch} />
        <SetupFormat round={round} dispatch={dispatch} />
        <SetupPlayers
          setup={setup}
          round={round}
          sources={sources}
          dispatch={dispatch}
          onEditPlayer={setEditedIndex}
        />
        <SetupCourseRating round={round} dispatch={dispatch} />
      </PageScroll>
      <PinnedBar isStacked>
        {sidesProblem && (
          <AppText role="alert" aria-live="polite" variant="small" color="sandInk" align="center">
            {sidesProblem}
          </AppText>
        )}
        <ActionButton
          label="Start round"
          disabled={sidesProblem !== null}
          onPress={unnamedIndex < 0 ? startRound : () => setEditedIndex(unnamedIndex)}
        />
      </PinnedBar>
      {editedIndex !== null && (
        <SetupPlayerDialog
          setup={setup}
          index={editedIndex}
          teeNames={sources.teeNames}
          previewRound={previewRound}
          dispatch={dispatch}
          onDismiss={() => setEditedIndex(null)}
        />
      )}
      <DiscardGuard
        hasUnsavedInput={!hasStarted && hasTypedPartner(setup, sources.history)}
        title="Discard this round?"
        message="It hasn't started, so the players you added won't be kept."
      />
    </Page>
  );
};

NewRoundForm.propTypes = { sources: setupSourcesPropType.isRequired };

export default NewRoundForm;
