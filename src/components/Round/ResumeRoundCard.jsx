import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { roundPropType } from '../../constants/round.constants.js';
import { ROUTES } from '../../constants/routes.constants.js';
import { FORMAT_NAMES } from '../../golf/index.js';
import { describeStanding } from '../../helpers/roundStanding.helper.js';
import { formatRoundDate } from '../../helpers/roundText.helper.js';
import { joinDetails } from '../../helpers/text.helper.js';
import useHole from '../../hooks/course/useHole.js';
import useClubToday from '../../hooks/round/useClubToday.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import { styles } from '../../styles/round/resumeRoundCard.styles.js';
import AppText from '../AppText.jsx';
import HoleThumbnail from '../Course/HoleThumbnail.jsx';
import Icon from '../Icon.jsx';
import Touchable from '../Touchable.jsx';

const THUMBNAIL_SIZE = 64;

const ResumeRoundCard = ({ round }) => {
  const navigation = useNavigation();
  const { isLargeText, isNarrow } = useLayoutSize();
  const today = useClubToday();
  const { hole } = useHole(round.currentHole);
  const eyebrow = joinDetails([
    `Hole ${round.currentHole}`,
    round.date === today ? FORMAT_NAMES[round.format] : formatRoundDate(round.date, 'ddd D MMM'),
  ]);
  return (
    <Touchable
      onPress={() => navigation.navigate(ROUTES.SCORECARD, { roundId: round.id })}
      style={styles.card}
    >
      {hole && !isLargeText && !isNarrow && <HoleThumbnail hole={hole} size={THUMBNAIL_SIZE} />}
      <View style={layoutStyles.fill}>
        <AppText variant="label" color="onAccentSoft">
          {eyebrow}
        </AppText>
        <AppText variant="titleSmall" color="onAccent">
          Resume round
        </AppText>
        <AppText variant="small" color="onAccentSoft">
          {describeStanding(round)}
        </AppText>
      </View>
      <View style={styles.arrow}>
        <Icon name="arrow-right" size={24} color="accent" />
      </View>
    </Touchable>
  );
};

ResumeRoundCard.propTypes = { round: roundPropType.isRequired };

export default ResumeRoundCard;
