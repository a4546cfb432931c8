import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../theme/index.js';
import { mapColors } from '../../theme/mapColors.js';

const PANEL = { left: spacing.md, top: spacing.md, width: 116 };
const CHIP = { width: 150, height: 24 };
const BUTTON = { width: sizes.touchTarget, height: sizes.touchTarget };
const MIN_MAP_HEIGHT = 400;

export const getMapHeight = (windowHeight) =>
  Math.max(MIN_MAP_HEIGHT, Math.round(windowHeight * 0.58));

/** Where the hole and each control lie on a map. The panel's height is its upper limit. */
export function getMapBoxes({ width, height }) {
  const holeLeft = PANEL.left + PANEL.width;
  const chipTop = height - spacing.sm - CHIP.height;
  const buttonLeft = width - spacing.md - BUTTON.width;
  const buttonTop = height - spacing.md - BUTTON.height;
  return {
    panel: { ...PANEL, height: chipTop - PANEL.top },
    hole: {
      left: holeLeft,
      top: spacing.xl,
      width: width - holeLeft - spacing.md,
      height: chipTop - spacing.xl - spacing.xs,
    },
    chip: { left: spacing.md, top: chipTop, ...CHIP },
    zoomButton: { left: buttonLeft, top: buttonTop, ...BUTTON },
    clearButton: { left: buttonLeft, top: buttonTop - BUTTON.height - spacing.sm, ...BUTTON },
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
