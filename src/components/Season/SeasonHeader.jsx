import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import { ROUTES } from '../../constants/routes.constants.js';
import { formatCount } from '../../helpers/text.helper.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import { styles } from '../../styles/season/seasonPage.styles.js';
import ActionButton from '../ActionButton.jsx';
import AppText from '../AppText.jsx';
import ResumeRoundCards from '../Round/ResumeRoundCards.jsx';
import TabHeading from '../TabHeading.jsx';
import EmptySeason from './EmptySeason.jsx';
import RoundsGate from './RoundsGate.jsx';
import SeasonOverview from './SeasonOverview.jsx';
import YearPicker from './YearPicker.jsx';

/** Everything above the round list. `season` is the result of useSeason. */
const SeasonHeader = ({ season, isEditing, onToggleEditing }) => {
  const navigation = useNavigation();
  const { isNarrow } = useLayoutSize();
  const { year, years, earlierYear, selectYear, cards, summary } = season;
  return (
    <View style={layoutStyles.stack}>
      <TabHeading eyebrow="Your scores" title={`Season ${year}`}>
        <ActionButton
          label="New round"
          icon={isNarrow ? undefined : 'plus'}
          mode="pill"
          onPress={() => navigation.navigate(ROUTES.NEW_ROUND)}
        />
      </TabHeading>
      <ResumeRoundCards />
      {years.length > 1 && <YearPicker years={years} selectedYear={year} onSelect={selectYear} />}
      <RoundsGate status={season}>
        {cards.length === 0 ? (
          <EmptySeason earlierYear={earlierYear} onSelectYear={selectYear} />
        ) : (
          <>
            <SeasonOverview year={year} cards={cards} summary={summary} />
            <View style={[layoutStyles.wrappingRow, layoutStyles.spread, styles.listHeading]}>
              <AppText role="heading" variant="heading">
                {formatCount(cards.length, 'round')}
              </AppText>
              <ActionButton
                label={isEditing ? 'Done' : 'Edit'}
                mode="pill"
                onPress={onToggleEditing}
              />
            </View>
          </>
        )}
      </RoundsGate>
    </View>
  );
};

SeasonHeader.propTypes = {
  season: PropTypes.object.isRequired,
  isEditing: PropTypes.bool.isRequired,
  onToggleEditing: PropTypes.func.isRequired,
};

export default SeasonHeader;
