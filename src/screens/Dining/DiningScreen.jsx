import { useNavigation } from '@react-navigation/native';
import ContentGate from '../../components/ContentGate.jsx';
import RestaurantCard from '../../components/Dining/RestaurantCard.jsx';
import FreshnessNotice from '../../components/FreshnessNotice.jsx';
import Page from '../../components/Page.jsx';
import PageScroll from '../../components/PageScroll.jsx';
import TabHeading from '../../components/TabHeading.jsx';
import { ROUTES } from '../../constants/routes.constants.js';
import useRestaurants from '../../hooks/dining/useRestaurants.js';

const EMPTY_STATE = {
  title: 'No menus yet',
  message: "The club hasn't published its menus. Ask at the clubhouse what's on today.",
};

const DiningScreen = () => {
  const { navigate } = useNavigation();
  const { query, restaurants } = useRestaurants();
  return (
    <Page>
      <PageScroll endsAt="tabBar" query={query}>
        <TabHeading eyebrow="At the club" title="Food & Drink" />
        <FreshnessNotice query={query} />
        <ContentGate
          query={query}
          subject="the menus"
          illustration="table"
          skeletonLayout="picture"
          emptyState={restaurants.length === 0 && EMPTY_STATE}
        >
          {() =>
            restaurants.map((restaurant) => (
              <RestaurantCard
                key={restaurant.id}
                restaurant={restaurant}
                onPress={() => navigate(ROUTES.MENU, { restaurantId: restaurant.id })}
              />
            ))
          }
        </ContentGate>
      </PageScroll>
    </Page>
  );
};

export default DiningScreen;
