import PropTypes from 'prop-types';
import { View } from 'react-native';
import { layoutStyles } from '../styles/layout.styles.js';
import { styles } from '../styles/page.styles.js';
import AppText from './AppText.jsx';

const SectionHeading = ({ title, detail, variant = 'heading' }) => (
  <View style={[layoutStyles.wrappingRow, layoutStyles.spread, styles.sectionHeading]}>
    <AppText
      role="heading"
      variant={variant}
      color={variant === 'label' ? 'inkMuted' : 'ink'}
      style={layoutStyles.shrink}
    >
      {title}
    </AppText>
    {detail ? (
      <AppText variant="caption" color="inkMuted" style={layoutStyles.shrink}>
        {detail}
      </AppText>
    ) : null}
  </View>
);

SectionHeading.propTypes = {
  title: PropTypes.string.isRequired,
  detail: PropTypes.string,
  variant: PropTypes.oneOf(['heading', 'titleSmall', 'label']),
};

export default SectionHeading;
