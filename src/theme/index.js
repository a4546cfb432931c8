export { colors, teeColors } from './colors.js';
export { radii, shadows, sizes, spacing } from './spacing.js';
export { fonts, typography } from './typography.js';
