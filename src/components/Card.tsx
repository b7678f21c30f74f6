import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii } from '../constants/theme';
import { createThemedStyles } from '../context/ThemeContext';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  divider: { height: 1, backgroundColor: colors.outlineVariant },
}));
