/** Route names. Each route's parameters appear in its path in navigation/deepLinks.js. */
export const ROUTES = {
  TABS: 'Tabs',

  HOME: 'Home',
  PROMOTION: 'Promotion',
  CLUB: 'Club',
  PHOTO_SHARE: 'PhotoShare',

  EVENTS: 'Events',
  EVENT: 'Event',
  BOOKING: 'Booking',
  MY_BOOKINGS: 'MyBookings',

  DINING: 'Dining',
  MENU: 'Menu',

  COURSE: 'Course',
  HOLE_GUIDE: 'HoleGuide',
  PRO_TIPS: 'ProTips',

  SCORES: 'Scores',
  SEASON_STATS: 'SeasonStats',
  BACKUP: 'Backup',

  NEW_ROUND: 'NewRound',
  SCORECARD: 'Scorecard',
  ROUND_SUMMARY: 'RoundSummary',

  PROFILE: 'Profile',
  PRIVACY: 'Privacy',
};
