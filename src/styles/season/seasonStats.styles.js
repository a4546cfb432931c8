import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme/index.js';

export const styles = StyleSheet.create({
  formRounds: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  formRound: {
    flexGrow: 1,
    flexBasis: 46,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  wideFormRound: { flexBasis: 96 },
  latestFormRound: { backgroundColor: colors.accent },

  tableRow: { minHeight: 48, paddingVertical: spacing.sm + 2, alignContent: 'center' },
  tableHeadingRow: { minHeight: 40 },
  // A title too long to share the line pushes the cells to the next one.
  tableTitle: { flexShrink: 1, alignItems: 'flex-start', gap: 2 },
  tableTitleText: { alignSelf: 'stretch' },
  tableCells: { flexDirection: 'row', alignItems: 'center', width: 144, marginLeft: 'auto' },
  tableCell: { flex: 1, alignItems: 'center' },
  fullWidth: { flexBasis: '100%' },

  eclecticNine: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  eclecticHole: { width: '11.1%', alignItems: 'center', gap: spacing.xs },
  wideEclecticHole: { width: '20%' },
});
