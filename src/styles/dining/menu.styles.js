import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/index.js';

// A 2:1 picture must be this wide to fill the thumbnail's height.
export const THUMBNAIL_SOURCE_WIDTH = 152;

export const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  headerText: { flex: 1, gap: 2 },
  thumbnail: { width: 96, height: 76, borderRadius: radii.card },

  sectionBar: {
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  sectionTabs: { gap: spacing.lg + spacing.xs, paddingHorizontal: spacing.lg },
  sectionTab: {
    // Leaves the next tab in view on the smallest phone.
    maxWidth: 240,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  activeSectionTab: { borderBottomColor: colors.accent },

  section: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  footer: { padding: spacing.lg },
  dish: { gap: 2, paddingVertical: spacing.md },
  dishHeading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  dishName: { flexGrow: 1, flexShrink: 1, flexBasis: '65%' },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
