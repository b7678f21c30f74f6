import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';

import type { DatePickerProps } from './types';

export function NativeDatePicker({
  title,
  value,
  minimumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { i18n } = useTranslation();
  const theme = useTheme();
  // Android resets its open dialog to `value` whenever a callback prop changes identity.
  const callbacksRef = useRef({ onSelect, onDismiss });
  useEffect(() => {
    callbacksRef.current = { onSelect, onDismiss };
  });
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => callbacksRef.current.onSelect(date),
    [],
  );
  const handleDismiss = useCallback(() => callbacksRef.current.onDismiss(), []);
  return (
    <DateTimePicker
      aria-label={title}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={value}
      minimumDate={minimumDate}
      locale={i18n.language}
      accentColor={theme.colors.primary}
      themeVariant={theme.dark ? 'dark' : 'light'}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
