/** Design tokens. Every color literal of the app is in this directory. */

const fixedColors = {
  navy: '#00182A',
  logoAccent: '#FF6B00',
  star: '#F5A800',
  badge: '#D32F2F',
  urgentTag: '#C2410C',
  overlay: 'rgba(0, 0, 0, 0.62)',
  onOverlay: '#FFFFFF',
  backdrop: 'rgba(0, 8, 16, 0.55)',
  shadow: 'rgba(0, 0, 0, 0.2)',
  viewerBackground: '#000000',
  transparent: 'transparent',
};

const lightColors = {
  ...fixedColors,
  banner: '#1A1A2E',
  background: '#F5F6FA',
  surface: '#FFFFFF',
  surfaceVariant: '#F0F0F4',
  outline: '#C9C9D4',
  outlineVariant: '#E8E8EC',
  onSurface: '#1A1A2E',
  onSurfaceVariant: '#6A6A7E',
  primary: '#1565C0',
  primaryTint: '#E6F1FC',
  primaryOutline: '#BFD7F1',
  onPrimary: '#FFFFFF',
  price: '#C2410C',
  priceTint: '#FFF1E6',
  success: '#2E7D32',
  successTint: '#E8F5E9',
  warning: '#8A5A00',
  warningTint: '#FFF4DC',
  error: '#C62828',
  errorTint: '#FDECEC',
};

const darkColors: typeof lightColors = {
  ...fixedColors,
  backdrop: 'rgba(0, 0, 0, 0.8)',
  banner: '#3A3A3A',
  background: '#0D0D0D',
  surface: '#1A1A1A',
  surfaceVariant: '#222222',
  outline: '#4A4A4A',
  outlineVariant: '#2E2E2E',
  onSurface: '#F5F5F5',
  onSurfaceVariant: '#B0B0B0',
  primary: '#42A5F5',
  primaryTint: '#13283A',
  primaryOutline: '#2A4A66',
  onPrimary: '#00182A',
  price: '#FF8A3D',
  priceTint: '#33200F',
  success: '#66BB6A',
  successTint: '#16281A',
  warning: '#FFA726',
  warningTint: '#30240E',
  error: '#FF6B6B',
  errorTint: '#351818',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

/** A foreground color with the tint behind it. */
export const tones = {
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceVariant' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  price: { foreground: 'price', background: 'priceTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
} as const;

export type Tone = keyof typeof tones;

export const fontFamilies = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const;

export const typography = {
  price: { fontSize: 28, lineHeight: 34, fontFamily: fontFamilies.bold },
  title: { fontSize: 24, lineHeight: 30, fontFamily: fontFamilies.bold },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: fontFamilies.bold },
  button: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.semiBold },
  body: { fontSize: 15, lineHeight: 22, fontFamily: fontFamilies.regular },
  secondary: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const radii = { thumbnail: 8, card: 12, chip: 20, circle: 999 } as const;

export const CONTROL_HEIGHT = 48;
export const TOUCH_TARGET_SIZE = 44;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.45;
