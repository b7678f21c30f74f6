import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, type StyleProp, View, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from '../AppText';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a control, and its error, hint and counter below. */
export function Field({
  label,
  isLabelHidden,
  error,
  hint,
  counter,
  style,
  children,
}: PropsWithChildren<FieldProps & { counter?: ReactElement }>): ReactElement {
  const styles = useStyles();
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(`${label}: ${error}`);
    }
  }, [label, error]);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <AppText weight="semiBold">{label}</AppText>}
      {children}
      {Boolean(error ?? hint ?? counter) && (
        <View style={styles.footer}>
          <AppText
            variant="secondary"
            role={error ? 'alert' : undefined}
            color={error ? 'error' : 'onSurfaceVariant'}
            style={styles.message}
          >
            {error ?? hint}
          </AppText>
          {counter}
        </View>
      )}
    </View>
  );
}

/** The outlined box of a text, select or date control. */
export function FieldBox({
  isFocused,
  hasError,
  children,
}: PropsWithChildren<{ isFocused?: boolean; hasError?: boolean }>): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        (isFocused || hasError) && styles.highlighted,
        hasError && styles.invalid,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  footer: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  highlighted: {
    paddingHorizontal: 13,
    paddingVertical: 0,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  invalid: { borderColor: colors.error },
}));
