import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { Touchable } from '../Touchable';

interface ColorSwatchProps {
  label: string;
  color: string;
  isSelected: boolean;
  onPress(): void;
}

/** One option of a radio group of colors. */
export function ColorSwatch({ label, color, isSelected, onPress }: ColorSwatchProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.ring, isSelected && styles.selectedRing]}
    >
      <View style={[styles.fill, { backgroundColor: color }]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: {
    width: TOUCH_TARGET_SIZE + 2,
    aspectRatio: 1,
    padding: 2,
    borderWidth: 2,
    borderRadius: radii.circle,
    borderColor: colors.transparent,
  },
  selectedRing: { borderColor: colors.primary },
  fill: { flex: 1, borderWidth: 1, borderRadius: radii.circle, borderColor: colors.outline },
}));
