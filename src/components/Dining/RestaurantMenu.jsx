import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { restaurantPropType } from '../../constants/dining.constants.js';
import useMenu from '../../hooks/dining/useMenu.js';
import useSectionScroll from '../../hooks/dining/useSectionScroll.js';
import { styles } from '../../styles/dining/menu.styles.js';
import ContentGate from '../ContentGate.jsx';
import Footnote from '../Footnote.jsx';
import FreshnessNotice from '../FreshnessNotice.jsx';
import PageScroll from '../PageScroll.jsx';
import MenuFilters from './MenuFilters.jsx';
import MenuHeader from './MenuHeader.jsx';
import MenuSection from './MenuSection.jsx';
import SectionBar from './SectionBar.jsx';

const SECTION_BAR_INDEX = [1];

function getEmptyState({ hasItems, sections, clearFilters }) {
  if (!hasItems) return { title: 'No menu yet', message: "Ask the staff what's on today." };
  if (sections.length > 0) return false;
  return {
    title: 'No dishes match',
    message: 'Try another word or fewer filters, or ask the staff.',
    action: { label: 'Show all dishes', mode: 'secondary', onPress: clearFilters },
  };
}

const RestaurantMenu = ({ restaurant, refreshRestaurant }) => {
  const insets = useSafeAreaInsets();
  const menu = useMenu(restaurant.id);
  const titles = menu.sections.map(({ title }) => title);
  const { scrollViewRef, activeTitle, handleScroll, measureHeader, measureSection, jumpToSection } =
    useSectionScroll(titles);
  const query = {
    ...menu.query,
    refresh: () => Promise.all([menu.query.refresh(), refreshRestaurant()]),
  };

  return (
    <PageScroll
      ref={scrollViewRef}
      query={query}
      stickyHeaderIndices={SECTION_BAR_INDEX}
      onScroll={handleScroll}
      scrollEventThrottle={64}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    >
      <View onLayout={measureHeader} style={styles.header}>
        <MenuHeader restaurant={restaurant} />
        <FreshnessNotice query={query} />
        {menu.hasItems && <MenuFilters {...menu.filters} />}
      </View>
      <View>
        {titles.length > 1 && (
          <SectionBar titles={titles} activeTitle={activeTitle} onSelect={jumpToSection} />
        )}
      </View>
      {menu.sections.map(({ title, items }) => (
        <View key={title} onLayout={(event) => measureSection(title, event)} style={styles.section}>
          <MenuSection title={title} items={items} />
        </View>
      ))}
      <View style={styles.footer}>
        <ContentGate
          query={query}
          subject="this menu"
          illustration="table"
          emptyState={getEmptyState(menu)}
        >
          {() => <Footnote>Please tell the staff about any allergy before you order.</Footnote>}
        </ContentGate>
      </View>
    </PageScroll>
  );
};

RestaurantMenu.propTypes = {
  restaurant: restaurantPropType.isRequired,
  refreshRestaurant: PropTypes.func.isRequired,
};

export default RestaurantMenu;
