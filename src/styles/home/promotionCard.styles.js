import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';

// A 2:1 picture must be this wide to fill the compact card's height.
export const COMPACT_PICTURE_SOURCE_WIDTH = 240;

export const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 2.4 },
  body: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  compactCard: { flexDirection: 'row', minHeight: 120 },
  compactPicture: { width: 112, alignSelf: 'stretch' },
  compactBadge: { flexDirection: 'row', marginTop: 'auto', paddingTop: spacing.xs },
});
