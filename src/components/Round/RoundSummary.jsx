import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { roundPropType } from '../../constants/round.constants.js';
import { ROUTES } from '../../constants/routes.constants.js';
import { listRoundHoles, sumPar } from '../../golf/index.js';
import { listResultNotes } from '../../helpers/roundResult.helper.js';
import { hasAnyScore } from '../../helpers/roundStanding.helper.js';
import { describeHoles, describeTees, formatRoundDate } from '../../helpers/roundText.helper.js';
import { joinDetails } from '../../helpers/text.helper.js';
import useRoundActions from '../../hooks/round/useRoundActions.js';
import useRoundPdf from '../../hooks/round/useRoundPdf.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import ActionButton from '../ActionButton.jsx';
import AppText from '../AppText.jsx';
import Page from '../Page.jsx';
import PageScroll from '../PageScroll.jsx';
import PinnedBar from '../PinnedBar.jsx';
import SectionHeading from '../SectionHeading.jsx';
import TopBar from '../TopBar.jsx';
import CardGrids from './CardGrids.jsx';
import DeleteRoundDialog from './DeleteRoundDialog.jsx';
import Leaderboard from './Leaderboard.jsx';
import OwnerScoreCounts from './OwnerScoreCounts.jsx';
import ResultHero from './ResultHero.jsx';
import SaveFailureNotice from './SaveFailureNotice.jsx';
import ScoreLegend from './ScoreLegend.jsx';

const RoundSummary = ({ round }) => {
  const navigation = useNavigation();
  const { isLargeText } = useLayoutSize();
  const { reopenRound, deleteRound } = useRoundActions(round.id);
  const { sendPdf, isSending } = useRoundPdf(round);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const notes = listResultNotes(round);
  const openScores = () => navigation.popTo(ROUTES.TABS, { screen: ROUTES.SCORES });
  const reopenButton = <ActionButton label="Reopen" mode="secondary" onPress={reopenRound} />;
  return (
    <Page>
      <TopBar title="Round summary" action={{ label: 'Done', onPress: openScores }} />
      <PageScroll endsAt="pinnedBar">
        <SaveFailureNotice />
        <ResultHero round={round} />
        <SectionHeading
          title="Leaderboard"
          detail={joinDetails([formatRoundDate(round.date, 'ddd D MMM YYYY'), describeTees(round)])}
        />
        <Leaderboard round={round} />
        {notes.length > 0 && (
          <AppText variant="caption" color="inkSecondary">
            {notes.join(' ')}
          </AppText>
        )}
        <OwnerScoreCounts round={round} />
        <SectionHeading
          title="Full card"
          detail={joinDetails([describeHoles(round), `Par ${sumPar(listRoundHoles(round))}`])}
        />
        <CardGrids round={round} />
        <ScoreLegend />
        {isLargeText && reopenButton}
        <ActionButton
          label="Delete round"
          mode="dangerText"
          onPress={() => setIsConfirmingDelete(true)}
        />
      </PageScroll>
      <PinnedBar>
        {!isLargeText && reopenButton}
        <ActionButton
          label="Send PDF"
          icon="export-variant"
          disabled={!hasAnyScore(round)}
          isBusy={isSending}
          onPress={sendPdf}
          style={layoutStyles.fill}
        />
      </PinnedBar>
      {isConfirmingDelete && (
        <DeleteRoundDialog
          round={round}
          onConfirm={deleteRound}
          onDismiss={() => setIsConfirmingDelete(false)}
        />
      )}
    </Page>
  );
};

RoundSummary.propTypes = { round: roundPropType.isRequired };

export default RoundSummary;
