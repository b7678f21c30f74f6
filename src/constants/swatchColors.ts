import type { Color } from '../services/api/generated';

export const swatchColors: Record<Color, string> = {
  red: '#D8403A',
  orange: '#F08A2C',
  yellow: '#F4CE3A',
  green: '#4C9A5A',
  blue: '#2F6FC4',
  purple: '#7C54B8',
  pink: '#F09AB8',
  brown: '#8A5C3A',
  beige: '#E6D8BC',
  white: '#FFFFFF',
  gray: '#9A9AA2',
  black: '#1C1C20',
};
