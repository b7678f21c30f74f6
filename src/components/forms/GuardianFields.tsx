/** The two inputs that grant guardian consent, at sign-up or later. */
import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field } from './Field';
import { type FormBinding, FormTextField } from './FormFields';
import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export function GuardianConsentCheckbox<Input extends FieldValues, Output>(
  binding: FormBinding<Input, Output>,
): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController(binding);
  const isChecked = Boolean(field.value);
  const label = t('auth.signUp.guardianConsent');
  return (
    <Field label={label} isLabelHidden error={fieldState.error?.message}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => field.onChange(!isChecked)}
        style={styles.row}
      >
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={26}
          color={isChecked ? 'primary' : 'onSurfaceVariant'}
        />
        <AppText weight="semiBold" style={styles.label}>
          {label}
        </AppText>
      </Touchable>
    </Field>
  );
}

export function GuardianEmailField<Input extends FieldValues, Output>(
  props: FormBinding<Input, Output> & { onSubmitEditing?(): void },
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.signUp.guardianEmail')}
      hint={t('auth.signUp.guardianEmailHint')}
      inputMode="email"
      autoComplete="off"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 10 },
  label: { flex: 1 },
});
