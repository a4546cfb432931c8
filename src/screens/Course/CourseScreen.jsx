import { useNavigation } from '@react-navigation/native';
import ActionButton from '../../components/ActionButton.jsx';
import ContentGate from '../../components/ContentGate.jsx';
import CourseTotals from '../../components/Course/CourseTotals.jsx';
import MapCredit from '../../components/Course/MapCredit.jsx';
import NineSection from '../../components/Course/NineSection.jsx';
import UnitPicker from '../../components/Course/UnitPicker.jsx';
import FreshnessNotice from '../../components/FreshnessNotice.jsx';
import Page from '../../components/Page.jsx';
import PageScroll from '../../components/PageScroll.jsx';
import TabHeading from '../../components/TabHeading.jsx';
import TeePicker from '../../components/TeePicker.jsx';
import { ROUTES } from '../../constants/routes.constants.js';
import { splitNines, sumHoleFigures } from '../../golf/course/courseCard.js';
import { formatTotals } from '../../helpers/holeText.helper.js';
import useTeeChoice from '../../hooks/course/useTeeChoice.js';
import useClubContent from '../../hooks/useClubContent.js';
import usePreferences from '../../hooks/usePreferences.js';

const EMPTY_STATE = {
  title: 'No course guide yet',
  message: "The club hasn't published its holes. Pull down to check again.",
};

const CourseScreen = () => {
  const navigation = useNavigation();
  const query = useClubContent('holes');
  const holes = query.data ?? [];
  const { teeNames, teeName, chooseTee } = useTeeChoice(holes);
  const { distanceUnit: unit } = usePreferences();

  const hasHoles = holes.length > 0;
  const { frontNine, backNine } = splitNines(holes);
  const openHole = (holeNumber) => navigation.navigate(ROUTES.HOLE_GUIDE, { holeNumber });
  const nineProps = { teeName, unit, onOpenHole: openHole };

  return (
    <Page>
      <PageScroll endsAt="tabBar" query={query}>
        <TabHeading
          eyebrow={hasHoles ? formatTotals(sumHoleFigures(holes, teeName), unit) : 'Hole by hole'}
          title="Course"
        >
          <ActionButton
            mode="pill"
            icon="lightbulb-on-outline"
            label="Pro tips"
            onPress={() => navigation.navigate(ROUTES.PRO_TIPS)}
          />
        </TabHeading>
        <FreshnessNotice query={query} />
        <ContentGate query={query} subject="the course" emptyState={!hasHoles && EMPTY_STATE}>
          {() => (
            <>
              <ActionButton
                icon="golf"
                label="Start a round"
                onPress={() => navigation.navigate(ROUTES.NEW_ROUND)}
              />
              {teeNames.length > 1 && (
                <TeePicker teeNames={teeNames} value={teeName} onChange={chooseTee} />
              )}
              <NineSection title="Front nine" holes={frontNine} {...nineProps} />
              <NineSection title="Back nine" holes={backNine} {...nineProps} />
              <CourseTotals holes={holes} teeName={teeName} unit={unit} />
              <UnitPicker />
              <MapCredit />
            </>
          )}
        </ContentGate>
      </PageScroll>
    </Page>
  );
};

export default CourseScreen;
