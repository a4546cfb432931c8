import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CapsuleTabBar from '../components/CapsuleTabBar.jsx';
import CrashBoundary from '../components/CrashBoundary.jsx';
import { ROUTES } from '../constants/routes.constants.js';
import useNotificationRouting from '../hooks/events/useNotificationRouting.js';
import CourseScreen from '../screens/Course/CourseScreen.jsx';
import DiningScreen from '../screens/Dining/DiningScreen.jsx';
import EventsScreen from '../screens/Events/EventsScreen.jsx';
import HomeScreen from '../screens/Home/HomeScreen.jsx';
import ScoresScreen from '../screens/Scores/ScoresScreen.jsx';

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
      <Tab.Screen name={ROUTES.HOME} getComponent={() => HomeScreen} />
      <Tab.Screen name={ROUTES.EVENTS} getComponent={() => EventsScreen} />
      <Tab.Screen name={ROUTES.DINING} getComponent={() => DiningScreen} />
      <Tab.Screen name={ROUTES.COURSE} getComponent={() => CourseScreen} />
      <Tab.Screen name={ROUTES.SCORES} getComponent={() => ScoresScreen} />
    </Tab.Navigator>
  );
};

export default MainTabs;
