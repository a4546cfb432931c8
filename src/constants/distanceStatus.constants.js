/** Why there is no live distance. `hasSettingsButton` marks what the guest can fix in Settings. */
export const DISTANCE_STATUSES = {
  asking: {
    icon: 'map-marker-question-outline',
    title: 'Allow location',
    message: 'It never leaves this phone.',
  },
  searching: {
    icon: 'crosshairs',
    title: 'Finding GPS…',
    message: 'Quickest under open sky.',
  },
  denied: {
    icon: 'map-marker-off-outline',
    title: 'Location denied',
    message: 'Allow it for live distances.',
    hasSettingsButton: true,
  },
  switchedOff: {
    icon: 'crosshairs-off',
    title: 'Location is off',
    message: 'Turn it on for this phone.',
    hasSettingsButton: true,
  },
  approximate: {
    icon: 'map-marker-radius-outline',
    title: 'Rough location',
    message: 'Turn on Precise Location.',
    hasSettingsButton: true,
  },
  unavailable: {
    icon: 'map-marker-alert-outline',
    title: 'GPS unavailable',
    message: "This phone isn't giving a position.",
  },
  weakSignal: {
    icon: 'crosshairs-question',
    title: 'Weak GPS signal',
    message: 'Step into the open.',
  },
  signalLost: {
    icon: 'crosshairs-question',
    title: 'GPS signal lost',
    message: 'Looking for it again.',
  },
  offCourse: {
    icon: 'map-marker-distance',
    title: 'Not on course',
    message: 'Live distances start near the hole.',
  },
  unmapped: {
    icon: 'map-outline',
    title: 'Hole not mapped',
    message: 'Its map and live distances will appear here once the club has added them.',
  },
};
