import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme/index.js';

export const THUMBNAIL_WIDTH = 64;

const defineCircle = (diameter) => ({
  width: diameter,
  height: diameter,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.pill,
});

export const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.sm },
  back: { position: 'absolute', top: 0, left: -spacing.sm },
  ring: { ...defineCircle(120), marginVertical: spacing.sm },
  disc: defineCircle(96),
  ticket: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md + 2,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.sandInk,
    borderRadius: radii.card,
    backgroundColor: colors.sand,
  },
  ticketValue: { letterSpacing: 3 },
  eventRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md + 2,
  },
  eventText: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  thumbnail: { width: THUMBNAIL_WIDTH, height: 56, borderRadius: radii.control },
  actions: { justifyContent: 'space-evenly' },
});
