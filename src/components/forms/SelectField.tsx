import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Field, FieldBox, type FieldProps } from './Field';
import type { Option } from './options';
import { fontFamilies } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { BottomSheet } from '../layout/BottomSheet';
import { Touchable } from '../Touchable';

export interface SelectFieldProps<Value extends string> extends FieldProps {
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value | null): void;
  /** The label of the empty choice, such as "Choose a region" or "All regions". */
  placeholder: string;
}

/** iOS shows its picker wheel in a sheet; Android's invisible picker opens the system dialog. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  const isWheel = Platform.OS === 'ios';
  const { label, error } = fieldProps;
  const selectedLabel = options.find((option) => option.value === value)?.label ?? placeholder;

  const picker = (
    <Picker<Value | ''>
      aria-label={label}
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value ?? ''}
      onValueChange={(selectedValue) => onChange(selectedValue || null)}
      style={!isWheel && styles.invisiblePicker}
      itemStyle={styles.wheelItem}
    >
      {[{ value: '', label: placeholder }, ...options].map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
  const box = (
    <FieldBox hasError={Boolean(error)}>
      <AppText aria-hidden color={value ? 'onSurface' : 'onSurfaceVariant'} style={styles.value}>
        {selectedLabel}
      </AppText>
      <Icon name="chevron-down" size={18} />
    </FieldBox>
  );

  if (!isWheel) {
    return (
      <Field {...fieldProps}>
        <View>
          {box}
          {picker}
        </View>
      </Field>
    );
  }
  return (
    <Field {...fieldProps}>
      <Touchable aria-label={`${label}: ${selectedLabel}`} onPress={() => setIsSheetVisible(true)}>
        {box}
      </Touchable>
      <BottomSheet
        title={label}
        isVisible={isSheetVisible}
        onClose={closeSheet}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        {picker}
      </BottomSheet>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  value: { flex: 1 },
  // TalkBack skips a view whose opacity is 0.
  invisiblePicker: { ...StyleSheet.absoluteFill, opacity: 0.005 },
  wheelItem: { color: colors.onSurface, fontFamily: fontFamilies.regular },
}));
