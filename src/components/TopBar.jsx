import PropTypes from 'prop-types';
import { View } from 'react-native';
import { styles } from '../styles/topBar.styles.js';
import AppText from './AppText.jsx';
import BackButton from './BackButton.jsx';
import Touchable from './Touchable.jsx';

// The bar never scrolls, so like the system's it grows less than the content under it.
const MAX_TEXT_SCALE = 1.3;

/** The bar of a pushed screen. `children` replace the title; `trailing` replaces `action`. */
const TopBar = ({
  title,
  titleLineLimit,
  subtitle,
  leading = <BackButton />,
  action,
  trailing,
  children,
}) => (
  <View style={styles.bar}>
    <View style={styles.side}>{leading}</View>
    <View style={styles.centre}>
      {children ?? (
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={titleLineLimit}
          align="center"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {title}
        </AppText>
      )}
      {subtitle ? (
        <AppText
          variant="small"
          color="inkSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {subtitle}
        </AppText>
      ) : null}
    </View>
    <View style={[styles.side, styles.trailing, action && styles.withAction]}>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="bodyStrong" color="accent" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {action.label}
          </AppText>
        </Touchable>
      )}
      {trailing}
    </View>
  </View>
);

TopBar.propTypes = {
  title: PropTypes.string,
  titleLineLimit: PropTypes.number,
  subtitle: PropTypes.string,
  leading: PropTypes.node,
  action: PropTypes.shape({
    label: PropTypes.string.isRequired,
    onPress: PropTypes.func.isRequired,
  }),
  trailing: PropTypes.node,
  children: PropTypes.node,
};

export default TopBar;
