import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../theme/index.js';
import { mapColors } from '../../theme/mapColors.js';

const PANEL = { left: spacing.md, top: spacing.md, width: 116 };
const CHIP = { width: 150, height: 24 };
const BUTTON = { width: sizes.touchTarget, height: sizes.touchTarget };
const MIN_MAP_HEIGHT = 400;
const MAP_HEIGHT_FRACTION = 0.56;

export const getMapHeight = (windowHeight) =>
  Math.max(MIN_MAP_HEIGHT, Math.round(windowHeight * MAP_HEIGHT_FRACTION));

/** The controls keep to the left column, clear of the hole. The panel's height is its maximum. */
export function getMapBoxes({ width, height }) {
  const holeLeft = PANEL.left + PANEL.width;
  const chipTop = height - spacing.sm - CHIP.height;
  const buttonTop = chipTop - spacing.sm - BUTTON.height;
  return {
    panel: { ...PANEL, height: buttonTop - PANEL.top },
    hole: {
      left: holeLeft,
      top: spacing.xxl,
      width: width - holeLeft - spacing.md,
      height: chipTop - spacing.xxl - spacing.xs,
    },
    chip: { left: PANEL.left, top: chipTop, ...CHIP },
    zoomButton: { left: PANEL.left, top: buttonTop, ...BUTTON },
    clearButton: { left: PANEL.left + BUTTON.width + spacing.sm, top: buttonTop, ...BUTTON },
  };
}

const pill = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: spacing.xs,
  backgroundColor: colors.card,
  ...shadows.card,
};

export const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: mapColors.rough },
  panel: { position: 'absolute', ...PANEL },
  control: { position: 'absolute' },
  label: { ...pill, position: 'absolute', paddingHorizontal: spacing.xs, borderRadius: radii.pill },
  measurementLabel: { backgroundColor: colors.ink },
  chipArea: { position: 'absolute', flexDirection: 'row', pointerEvents: 'none' },
  chip: { ...pill, flexShrink: 1, paddingHorizontal: spacing.xs + 2, borderRadius: radii.badge },
});
