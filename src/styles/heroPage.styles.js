import { StyleSheet } from 'react-native';
import { colors, shadows, spacing } from '../theme/index.js';

export const HERO_HEIGHT = 216;

const topOverlay = {
  position: 'absolute',
  zIndex: 1,
  top: 0,
  left: 0,
  right: 0,
  backgroundColor: colors.background,
};

export const styles = StyleSheet.create({
  // The negative margins cancel the page's gutters.
  picture: { marginTop: -spacing.sm, marginHorizontal: -spacing.lg, marginBottom: spacing.xs },
  // Keeps the dark status bar legible over a dark picture.
  statusBarScrim: { ...topOverlay, opacity: 0.6 },
  floatingBack: { position: 'absolute', zIndex: 1, left: spacing.lg, marginTop: spacing.sm },
  solidBar: { ...topOverlay, ...shadows.card },
});
