const LINKS = [
  { path: '/console', label: 'Overview', icon: 'home-outline' },
  { path: '/console/status', label: 'Course status', icon: 'weather-partly-cloudy' },
  { path: '/console/pins', label: "Today's pins", icon: 'map-marker-outline' },
  { path: '/console/promotions', label: 'Promotions', icon: 'tag-outline' },
  { path: '/console/events', label: 'Events', icon: 'calendar-blank' },
  { path: '/console/menus', label: 'Menus', icon: 'silverware-fork-knife' },
  { path: '/console/course', label: 'Holes & flyovers', icon: 'flag-variant-outline' },
  { path: '/console/tips', label: 'Pro tips', icon: 'lightbulb-on-outline' },
  { path: '/console/club', label: 'Club details', icon: 'cog-outline' },
  { path: '/console/staff', label: 'Staff', icon: 'account-multiple-outline' },
];

/** The sidebar's links, with `isCurrent` on the section that `currentPath` is in. */
export function listNavigationLinks(currentPath) {
  const sectionPath = currentPath.split('/').slice(0, 3).join('/').replace(/\/$/, '');
  return LINKS.map((link) => ({ ...link, isCurrent: link.path === sectionPath }));
}
