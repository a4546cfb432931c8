import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { styles } from '../../styles/dining/menu.styles.js';
import { spacing } from '../../theme/index.js';
import AppText from '../AppText.jsx';
import Touchable from '../Touchable.jsx';

const SectionBar = ({ titles, activeTitle, onSelect }) => {
  const scrollViewRef = useRef(null);
  const tabOffsets = useRef(new Map());
  useEffect(() => {
    const offset = tabOffsets.current.get(activeTitle) ?? 0;
    scrollViewRef.current.scrollTo({ x: Math.max(0, offset - spacing.xxxl), animated: false });
  }, [activeTitle]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      aria-label="Menu sections"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.sectionBar}
      contentContainerStyle={styles.sectionTabs}
    >
      {titles.map((title, index) => (
        <Touchable
          key={`${index}:${title}`}
          role="tab"
          aria-selected={title === activeTitle}
          onLayout={({ nativeEvent }) => tabOffsets.current.set(title, nativeEvent.layout.x)}
          onPress={() => onSelect(title)}
          style={[styles.sectionTab, title === activeTitle && styles.activeSectionTab]}
        >
          <AppText
            variant="smallStrong"
            numberOfLines={1}
            color={title === activeTitle ? 'accent' : 'inkSecondary'}
          >
            {title}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
};

SectionBar.propTypes = {
  titles: PropTypes.arrayOf(PropTypes.string).isRequired,
  activeTitle: PropTypes.string.isRequired,
  onSelect: PropTypes.func.isRequired,
};

export default SectionBar;
