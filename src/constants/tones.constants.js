import { colors } from '../theme/index.js';

/** Text colour token and background for badges and notices. */
export const TONES = {
  accent: { color: 'accent', backgroundColor: colors.accentTint },
  sand: { color: 'sandInk', backgroundColor: colors.sand },
  danger: { color: 'danger', backgroundColor: colors.dangerTint },
  neutral: { color: 'inkSecondary', backgroundColor: colors.fill },
};
