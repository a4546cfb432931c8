import { StyleSheet } from 'react-native';
import { HOLES_PER_NINE } from '../../golf/index.js';
import { colors, radii, spacing } from '../../theme/index.js';

const ROW_HEIGHTS = { heading: 28, par: 22, course: 20, strokes: 31, points: 20, match: 28 };
const HOLE_WIDTH = 27;
const TOTAL_WIDTH = 42;

const divided = { borderTopWidth: 1, borderTopColor: colors.divider };
const centred = { alignItems: 'center', justifyContent: 'center' };

export const styles = StyleSheet.create({
  grid: { flexDirection: 'row' },
  scrollContent: { flexGrow: 1 },
  holeColumns: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  heading: { backgroundColor: colors.accent },
  strokes: divided,
  match: divided,
  name: { alignItems: 'center', paddingLeft: spacing.md, paddingRight: 2 },
  cell: { ...centred, flex: 1 },
  total: centred,
  tinted: { backgroundColor: colors.accentTint },
  standing: { ...centred, width: '92%', paddingVertical: 3, borderRadius: radii.badge },
  leadOfA: { backgroundColor: colors.accentTint },
  leadOfB: { backgroundColor: colors.sand },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
});

/** The name column and the scrolling columns are separate views, so their rows need fixed heights. */
export const getScaledGridStyles = (scale) => ({
  rows: Object.fromEntries(
    Object.entries(ROW_HEIGHTS).map(([kind, height]) => [kind, { height: height * scale }]),
  ),
  nameColumn: { minWidth: 56 * scale, maxWidth: 73 * scale },
  holeColumns: { width: (HOLES_PER_NINE * HOLE_WIDTH + TOTAL_WIDTH) * scale },
  total: { width: TOTAL_WIDTH * scale },
});
