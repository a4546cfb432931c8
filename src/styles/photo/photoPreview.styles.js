import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme/index.js';

export const styles = StyleSheet.create({
  invitationPicture: { width: '100%', aspectRatio: 1.7 },
  invitation: { gap: spacing.xs, padding: spacing.lg },
  remove: { position: 'absolute', top: spacing.lg, right: spacing.lg },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  source: { flexGrow: 1, minWidth: '48%' },

  frame: { padding: spacing.sm, backgroundColor: colors.accent },
  band: { gap: spacing.md, padding: spacing.sm, paddingTop: spacing.md },
  caption: {
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.lightOverlay,
  },
  clubName: { fontSize: 18, lineHeight: 24 },
  score: {
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.sand,
  },
});
