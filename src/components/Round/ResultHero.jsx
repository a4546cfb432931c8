import { View } from 'react-native';
import { roundPropType } from '../../constants/round.constants.js';
import { describeResult } from '../../helpers/roundResult.helper.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import { styles } from '../../styles/round/resultHero.styles.js';
import AppText from '../AppText.jsx';
import Card from '../Card.jsx';
import Illustration from '../Illustration.jsx';

const ResultHero = ({ round }) => {
  const { isLargeText } = useLayoutSize();
  const { eyebrow, title, detail, figure, unit } = describeResult(round);
  return (
    <Card padding="none" accessible>
      <Illustration name="dunes" style={styles.picture} />
      <View style={[styles.result, !isLargeText && layoutStyles.row]}>
        <View style={!isLargeText && layoutStyles.fill}>
          <AppText variant="label" color="onAccentSoft">
            {eyebrow}
          </AppText>
          <AppText role="heading" variant="title" color="onAccent">
            {title}
          </AppText>
          <AppText variant="small" color="onAccentSoft">
            {detail}
          </AppText>
        </View>
        {figure && (
          <View style={isLargeText ? layoutStyles.row : styles.figure}>
            <AppText variant="figureLarge" color="onAccent">
              {figure}
            </AppText>
            {unit && (
              <AppText variant="label" color="onAccentSoft">
                {unit}
              </AppText>
            )}
          </View>
        )}
      </View>
    </Card>
  );
};

ResultHero.propTypes = { round: roundPropType.isRequired };

export default ResultHero;
