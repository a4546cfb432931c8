import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CapsuleTabBar from '../components/CapsuleTabBar.jsx';
import CrashBoundary from '../components/CrashBoundary.jsx';
import { ROUTES } from '../constants/routes.constants.js';
import useNotificationRouting from '../hooks/events/useNotificationRouting.js';

const Tab = createBottomTabNavigator();

const TAB_OPTIONS = {
  [ROUTES.HOME]: { title: 'Home', icon: 'home-variant-outline', activeIcon: 'home-variant' },
  [ROUTES.EVENTS]: {
    title: 'Events',
    icon: 'calendar-blank-outline',
    activeIcon: 'calendar-blank',
  },
  [ROUTES.DINING]: {
    title: 'Food & Drink',
    icon: 'silverware-fork-knife',
    activeIcon: 'silverware-fork-knife',
  },
  [ROUTES.COURSE]: { title: 'Course', icon: 'flag-variant-outline', activeIcon: 'flag-variant' },
  [ROUTES.SCORES]: { title: 'Scores', icon: 'chart-box-outline', activeIcon: 'chart-box' },
};

const MainTabs = () => {
  useNotificationRouting();
  return (
    <Tab.Navigator
      tabBar={(props) => <CapsuleTabBar {...props} />}
      screenOptions={({ route }) => ({ headerShown: false, ...TAB_OPTIONS[route.name] })}
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
    >
      <Tab.Screen
        name={ROUTES.HOME}
        getComponent={() => require('../screens/Home/HomeScreen.jsx').default}
      />
      <Tab.Screen
        name={ROUTES.EVENTS}
        getComponent={() => require('../screens/Events/EventsScreen.jsx').default}
      />
      <Tab.Screen
        name={ROUTES.DINING}
        getComponent={() => require('../screens/Dining/DiningScreen.jsx').default}
      />
      <Tab.Screen
        name={ROUTES.COURSE}
        getComponent={() => require('../screens/Course/CourseScreen.jsx').default}
      />
      <Tab.Screen
        name={ROUTES.SCORES}
        getComponent={() => require('../screens/Scores/ScoresScreen.jsx').default}
      />
    </Tab.Navigator>
  );
};

export default MainTabs;
