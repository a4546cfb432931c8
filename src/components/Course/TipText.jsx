import PropTypes from 'prop-types';
import { View } from 'react-native';
import { tipPropType } from '../../constants/coursePropTypes.constants.js';
import { stylePropType } from '../../constants/propTypes.constants.js';
import { styles } from '../../styles/course/tips.styles.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import AppText from '../AppText.jsx';
import Icon from '../Icon.jsx';

const TipText = ({ tip, eyebrow, icon, titleVariant = 'bodyStrong', style }) => (
  <View style={[styles.text, style]}>
    <View style={styles.eyebrow}>
      {icon && <Icon name={icon} size={16} color="accent" />}
      <AppText variant="label" color="accent" style={layoutStyles.shrink}>
        {eyebrow}
      </AppText>
    </View>
    <AppText variant={titleVariant}>{tip.title}</AppText>
    <AppText variant="small" color="inkSecondary">
      {tip.body}
    </AppText>
    {tip.author ? (
      <AppText variant="caption" color="inkMuted" style={styles.author}>
        <AppText variant="captionStrong">{tip.author}</AppText>
        {tip.authorRole ? ` · ${tip.authorRole}` : null}
      </AppText>
    ) : null}
  </View>
);

TipText.propTypes = {
  tip: tipPropType.isRequired,
  eyebrow: PropTypes.string.isRequired,
  icon: PropTypes.string,
  titleVariant: PropTypes.string,
  style: stylePropType,
};

export default TipText;
