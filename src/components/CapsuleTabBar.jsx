import PropTypes from 'prop-types';
import { Platform, View } from 'react-native';
import { styles } from '../styles/capsuleTabBar.styles.js';
import { spacing } from '../theme/index.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

// Five labels must fit one row. iOS shows a label enlarged on a long press, as its own tab bar does.
const MAX_TEXT_SCALE = 1.1;

// iOS has no trait for `tablist` or `tab`; VoiceOver says "tab" for the children of a `tabbar`.
const BAR_ROLE_PROPS = Platform.select({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

const CapsuleTabBar = ({ state, descriptors, navigation, insets }) => (
  <View
    {...BAR_ROLE_PROPS}
    collapsable={false}
    style={[styles.bar, { bottom: Math.max(insets.bottom, spacing.md) }]}
  >
    {state.routes.map((route, index) => {
      const { title, icon, activeIcon } = descriptors[route.key].options;
      const isActive = index === state.index;
      const color = isActive ? 'tabActive' : 'tabIdle';
      const selectTab = () => {
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(route.name);
      };
      return (
        <Touchable
          key={route.key}
          role="tab"
          aria-selected={isActive}
          accessibilityShowsLargeContentViewer
          accessibilityLargeContentTitle={title}
          onPress={selectTab}
          style={[styles.tab, isActive && styles.activeTab]}
        >
          <Icon name={isActive ? activeIcon : icon} size={22} color={color} />
          <AppText variant="tab" color={color} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {title}
          </AppText>
        </Touchable>
      );
    })}
  </View>
);

CapsuleTabBar.propTypes = {
  state: PropTypes.shape({ index: PropTypes.number, routes: PropTypes.array }).isRequired,
  descriptors: PropTypes.object.isRequired,
  navigation: PropTypes.shape({ emit: PropTypes.func, navigate: PropTypes.func }).isRequired,
  insets: PropTypes.shape({ bottom: PropTypes.number }).isRequired,
};

export default CapsuleTabBar;
