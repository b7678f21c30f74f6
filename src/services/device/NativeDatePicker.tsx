import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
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
      onValueChange={(_event, date) => onSelect(date)}
      onDismiss={onDismiss}
    />
  );
}
