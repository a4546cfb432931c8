import { useNavigation, useRoute } from '@react-navigation/native';
import { useRef } from 'react';
import ActionButton from '../../components/ActionButton.jsx';
import HoleAdvice from '../../components/Course/HoleAdvice.jsx';
import HoleAverage from '../../components/Course/HoleAverage.jsx';
import HolePager from '../../components/Course/HolePager.jsx';
import MapCredit from '../../components/Course/MapCredit.jsx';
import UnitPicker from '../../components/Course/UnitPicker.jsx';
import YardageBook from '../../components/Course/YardageBook.jsx';
import FreshnessNotice from '../../components/FreshnessNotice.jsx';
import Page from '../../components/Page.jsx';
import PageScroll from '../../components/PageScroll.jsx';
import RecordGate from '../../components/RecordGate.jsx';
import StateCard from '../../components/StateCard.jsx';
import TopBar from '../../components/TopBar.jsx';
import { DISTANCE_STATUSES } from '../../constants/distanceStatus.constants.js';
import { ROUTES } from '../../constants/routes.constants.js';
import { isHoleMapped } from '../../golf/course/distances.js';
import { formatHoleFigures, formatHoleTitle } from '../../helpers/holeText.helper.js';
import useHole from '../../hooks/course/useHole.js';
import useTeeChoice from '../../hooks/course/useTeeChoice.js';
import usePreferences from '../../hooks/usePreferences.js';

const MISSING_STATE = {
  title: 'Hole not found',
  message: 'Go back to Course to see the holes the club has published.',
};

const HoleGuideScreen = () => {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { holeNumber, roundId, teeName: roundTeeName } = params;
  const { query, hole, previousHole, nextHole } = useHole(holeNumber);
  const { teeName } = useTeeChoice(query.data, roundTeeName);
  const { distanceUnit: unit } = usePreferences();
  const scrollRef = useRef(null);

  if (!hole) {
    return (
      <RecordGate
        barTitle="Hole guide"
        query={query}
        subject="the course"
        skeletonLayout="picture"
        missingState={MISSING_STATE}
      />
    );
  }

  function showHole(number) {
    navigation.setParams({ holeNumber: number });
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }
  const openScorecard = () => navigation.popTo(ROUTES.SCORECARD, { roundId }, { merge: true });
  const notes = (
    <>
      <HoleAdvice hole={hole} />
      <HoleAverage holeNumber={holeNumber} />
      <FreshnessNotice query={query} />
    </>
  );

  return (
    <Page>
      <TopBar
        title={formatHoleTitle(hole)}
        titleLineLimit={1}
        subtitle={formatHoleFigures(hole, teeName, unit)}
        action={roundId ? { label: 'Card', onPress: openScorecard } : undefined}
      />
      <PageScroll ref={scrollRef} endsAt={nextHole ? 'pinnedBar' : 'screenEdge'}>
        {isHoleMapped(hole) ? (
          <YardageBook hole={hole} teeName={teeName} unit={unit}>
            <MapCredit />
            {notes}
          </YardageBook>
        ) : (
          <>
            <StateCard {...DISTANCE_STATUSES.unmapped} />
            {notes}
          </>
        )}
        <UnitPicker />
        <ActionButton
          mode="text"
          icon="lightbulb-on-outline"
          label="Pro tips"
          onPress={() => navigation.navigate(ROUTES.PRO_TIPS, params)}
        />
      </PageScroll>
      {nextHole && (
        <HolePager
          previousNumber={previousHole.number}
          nextNumber={nextHole.number}
          onChange={showHole}
        />
      )}
    </Page>
  );
};

export default HoleGuideScreen;
