import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, fontFamilies, typography } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  weight,
  color = 'onSurface',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      // The largest variants grow less, so that a price or a long word stays on one line.
      maxFontSizeMultiplier={variant === 'price' || variant === 'title' ? 1.4 : 2}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
