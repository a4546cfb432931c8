import { View } from 'react-native';
import { holePropType } from '../../constants/coursePropTypes.constants.js';
import useTips from '../../hooks/course/useTips.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { styles } from '../../styles/course/holeGuide.styles.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import Card from '../Card.jsx';
import Flyover from './Flyover.jsx';
import TipText from './TipText.jsx';

const renderTip = (tip, style) => (
  <Card key={tip.id} style={[styles.tip, style]}>
    <TipText tip={tip} eyebrow="Pro tip" icon="lightbulb-on-outline" />
  </Card>
);

/** The hole's flyover and tips. The first tip sits beside the flyover where there is room. */
const HoleAdvice = ({ hole }) => {
  const [firstTip, ...otherTips] = useTips(hole.number).tips;
  const { isNarrow, isLargeText } = useLayoutSize();
  if (!hole.flyoverUrl && !firstTip) return null;

  const isSideBySide = Boolean(hole.flyoverUrl && firstTip) && !isNarrow && !isLargeText;
  return (
    <View style={styles.advice}>
      <View style={[styles.advice, isSideBySide && styles.sideBySide]}>
        {hole.flyoverUrl ? (
          <Flyover
            key={hole.number}
            hole={hole}
            style={isSideBySide ? styles.narrowFlyover : styles.wideFlyover}
          />
        ) : null}
        {firstTip && renderTip(firstTip, isSideBySide && layoutStyles.fill)}
      </View>
      {otherTips.map((tip) => renderTip(tip))}
    </View>
  );
};

HoleAdvice.propTypes = { hole: holePropType.isRequired };

export default HoleAdvice;
