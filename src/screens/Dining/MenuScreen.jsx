import { useRoute } from '@react-navigation/native';
import RestaurantMenu from '../../components/Dining/RestaurantMenu.jsx';
import Page from '../../components/Page.jsx';
import RecordGate from '../../components/RecordGate.jsx';
import TopBar from '../../components/TopBar.jsx';
import useRestaurants from '../../hooks/dining/useRestaurants.js';

const MISSING_STATE = {
  title: 'This menu has gone',
  message: 'Food & Drink lists the places that are serving now.',
};

const MenuScreen = () => {
  const { restaurantId } = useRoute().params;
  const { query, restaurants } = useRestaurants();
  const restaurant = restaurants.find(({ id }) => id === restaurantId);
  if (!restaurant) {
    return (
      <RecordGate
        barTitle="Menu"
        query={query}
        subject="this menu"
        illustration="table"
        missingState={MISSING_STATE}
      />
    );
  }
  return (
    <Page>
      <TopBar title="Menu" />
      <RestaurantMenu restaurant={restaurant} refreshRestaurant={query.refresh} />
    </Page>
  );
};

export default MenuScreen;
