import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import CrashBoundary from '../components/CrashBoundary.jsx';
import TopBar from '../components/TopBar.jsx';
import { ROUTES } from '../constants/routes.constants.js';
import useContentPrefetch from '../hooks/useContentPrefetch.js';
import useIsMotionReduced from '../hooks/useIsMotionReduced.js';
import { navigatorTheme } from '../theme/libraryThemes.js';
import { deepLinks } from './deepLinks.js';
import MainTabs from './MainTabs.jsx';

const Stack = createNativeStackNavigator();

const renderScreenLayout = ({ children }) => (
  <CrashBoundary header={<TopBar title="Sorry" />}>{children}</CrashBoundary>
);

// `require` inside `getComponent` defers each screen's modules until it first opens.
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
        <Stack.Screen
          name={ROUTES.PROMOTION}
          getComponent={() => require('../screens/Home/PromotionScreen.jsx').default}
        />
        <Stack.Screen
          name={ROUTES.CLUB}
          getComponent={() => require('../screens/Home/ClubScreen.jsx').default}
        />
        <Stack.Screen
          name={ROUTES.PHOTO_SHARE}
          getComponent={() => require('../screens/Home/PhotoShareScreen.jsx').default}
        />
        <Stack.Screen
          name={ROUTES.EVENT}
          getId={({ params }) => params.eventId}
          getComponent={() => require('../screens/Events/EventScreen.jsx').default}
        />
        <Stack.Screen
          name={ROUTES.BOOKING}
          getId={({ params }) => params.bookingId}
          getComponent={() => require('../screens/Events/BookingScreen.jsx').default}
        />
        <Stack.Screen
          name={ROUTES.MY_BOOKINGS}
          getComponent={() => require('../screens/Events/MyBookingsScreen.jsx').default}
        />
        <Stack.Screen
          name={ROUTES.MENU}
          getId={({ params }) => params.restaurantId}
          getComponent={() => require('../screens/Dining/MenuScreen.jsx').default}
        />
        <Stack.Screen
          name={ROUTES.HOLE_GUIDE}
          getComponent={() => require('../screens/Course/HoleGuideScreen.jsx').default}
        />
        <Stack.Screen
          name={ROUTES.PRO_TIPS}
          getComponent={() => require('../screens/Course/ProTipsScreen.jsx').default}
        />
        <Stack.Screen
          name={ROUTES.SEASON_STATS}
          getComponent={() => require('../screens/Scores/SeasonStatsScreen.jsx').default}
        />
        <Stack.Screen
          name={ROUTES.BACKUP}
          getComponent={() => require('../screens/Scores/BackupScreen.jsx').default}
        />
        <Stack.Screen
          name={ROUTES.NEW_ROUND}
          getComponent={() => require('../screens/Scores/NewRoundScreen.jsx').default}
        />
        <Stack.Screen
          name={ROUTES.SCORECARD}
          getComponent={() => require('../screens/Scores/ScorecardScreen.jsx').default}
        />
        <Stack.Screen
          name={ROUTES.ROUND_SUMMARY}
          getComponent={() => require('../screens/Scores/RoundSummaryScreen.jsx').default}
        />
        <Stack.Screen
          name={ROUTES.PROFILE}
          getComponent={() => require('../screens/Profile/ProfileScreen.jsx').default}
        />
        <Stack.Screen
          name={ROUTES.PRIVACY}
          getComponent={() => require('../screens/Profile/PrivacyScreen.jsx').default}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default AppNavigator;
