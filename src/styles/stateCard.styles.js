import { StyleSheet } from 'react-native';
import { spacing } from '../theme/index.js';

const PICTURE_SIZE = 160;

export const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  picture: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    borderRadius: PICTURE_SIZE / 2,
    marginBottom: spacing.sm,
  },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xxl },
});
