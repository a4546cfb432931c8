import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import CrashBoundary from '../components/CrashBoundary.jsx';
import TopBar from '../components/TopBar.jsx';
import { ROUTES } from '../constants/routes.constants.js';
import useContentPrefetch from '../hooks/useContentPrefetch.js';
import useIsMotionReduced from '../hooks/useIsMotionReduced.js';
import HoleGuideScreen from '../screens/Course/HoleGuideScreen.jsx';
import ProTipsScreen from '../screens/Course/ProTipsScreen.jsx';
import MenuScreen from '../screens/Dining/MenuScreen.jsx';
import BookingScreen from '../screens/Events/BookingScreen.jsx';
import EventScreen from '../screens/Events/EventScreen.jsx';
import MyBookingsScreen from '../screens/Events/MyBookingsScreen.jsx';
import ClubScreen from '../screens/Home/ClubScreen.jsx';
import PhotoShareScreen from '../screens/Home/PhotoShareScreen.jsx';
import PromotionScreen from '../screens/Home/PromotionScreen.jsx';
import PrivacyScreen from '../screens/Profile/PrivacyScreen.jsx';
import ProfileScreen from '../screens/Profile/ProfileScreen.jsx';
import BackupScreen from '../screens/Scores/BackupScreen.jsx';
import NewRoundScreen from '../screens/Scores/NewRoundScreen.jsx';
import RoundSummaryScreen from '../screens/Scores/RoundSummaryScreen.jsx';
import ScorecardScreen from '../screens/Scores/ScorecardScreen.jsx';
import SeasonStatsScreen from '../screens/Scores/SeasonStatsScreen.jsx';
import { navigatorTheme } from '../theme/libraryThemes.js';
import { deepLinks } from './deepLinks.js';
import MainTabs from './MainTabs.jsx';

const Stack = createNativeStackNavigator();

const renderScreenLayout = ({ children }) => (
  <CrashBoundary header={<TopBar title="Sorry" />}>{children}</CrashBoundary>
);

// With Metro's inline requires, `getComponent` defers each screen's modules until it first opens.
// `getId` gives each record its own screen, so a link never inherits another record's input.
const AppNavigator = () => {
  useContentPrefetch();
  const animation = useIsMotionReduced() ? 'fade' : 'default';
  return (
    <NavigationContainer theme={navigatorTheme} linking={deepLinks}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation }}
        screenLayout={renderScreenLayout}
      >
        <Stack.Screen name={ROUTES.TABS} component={MainTabs} />
        <Stack.Screen name={ROUTES.PROMOTION} getComponent={() => PromotionScreen} />
        <Stack.Screen name={ROUTES.CLUB} getComponent={() => ClubScreen} />
        <Stack.Screen name={ROUTES.PHOTO_SHARE} getComponent={() => PhotoShareScreen} />
        <Stack.Screen
          name={ROUTES.EVENT}
          getId={({ params }) => params.eventId}
          getComponent={() => EventScreen}
        />
        <Stack.Screen
          name={ROUTES.BOOKING}
          getId={({ params }) => params.bookingId}
          getComponent={() => BookingScreen}
        />
        <Stack.Screen name={ROUTES.MY_BOOKINGS} getComponent={() => MyBookingsScreen} />
        <Stack.Screen
          name={ROUTES.MENU}
          getId={({ params }) => params.restaurantId}
          getComponent={() => MenuScreen}
        />
        <Stack.Screen name={ROUTES.HOLE_GUIDE} getComponent={() => HoleGuideScreen} />
        <Stack.Screen name={ROUTES.PRO_TIPS} getComponent={() => ProTipsScreen} />
        <Stack.Screen name={ROUTES.SEASON_STATS} getComponent={() => SeasonStatsScreen} />
        <Stack.Screen name={ROUTES.BACKUP} getComponent={() => BackupScreen} />
        <Stack.Screen name={ROUTES.NEW_ROUND} getComponent={() => NewRoundScreen} />
        <Stack.Screen name={ROUTES.SCORECARD} getComponent={() => ScorecardScreen} />
        <Stack.Screen name={ROUTES.ROUND_SUMMARY} getComponent={() => RoundSummaryScreen} />
        <Stack.Screen name={ROUTES.PROFILE} getComponent={() => ProfileScreen} />
        <Stack.Screen name={ROUTES.PRIVACY} getComponent={() => PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default AppNavigator;
