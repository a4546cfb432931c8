export { colors } from '../../common/palette.js';

export const teeColors = {
  white: '#FFFFFF',
  yellow: '#F7CE46',
  gold: '#D4A72C',
  red: '#C9502F',
  blue: '#3C78B5',
  black: '#18211E',
  green: '#4A8A5E',
  silver: '#C3C9C6',
  orange: '#EE9B4B',
  purple: '#7C5AA6',
};
