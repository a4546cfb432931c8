/** Marram's colours, shared by the app, the PDF, the e-mails and the console. */
export const colors = {
  background: '#F7F7F4',
  card: '#FFFFFF',
  fill: '#EEF0EC',
  track: '#E9ECE6',
  divider: '#E2E5DF',
  border: '#C9CFC9',
  // 3.5:1 on card: for field and score-mark outlines, never for text.
  outline: '#7F8A84',

  ink: '#18211E',
  inkSecondary: '#434F4A',
  // 5.6:1 on card: not for on-course figures, which need 7:1.
  inkMuted: '#5F6A65',

  accent: '#0F5238',
  accentDark: '#0B3F2B',
  accentTint: '#E2F0E7',
  onAccent: '#FFFFFF',
  onAccentSoft: '#DCEEE3',

  sand: '#F6ECD5',
  sandStrong: '#EBD5A2',
  sandInk: '#5B4310',

  danger: '#A3271F',
  dangerTint: '#FBE9E6',

  tabIdle: '#C3C9C6',
  tabActive: '#B7E6C9',
  lightOverlay: 'rgba(255, 255, 255, 0.12)',
  darkOverlay: 'rgba(24, 33, 30, 0.09)',
  backdrop: 'rgba(24, 33, 30, 0.5)',
  transparent: 'transparent',
};
