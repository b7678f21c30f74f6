import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type FormBinding, FormTextField } from '../../components/forms/FormFields';
import type { TextFieldProps } from '../../components/forms/TextField';
import { zSignUpRequest } from '../../services/api/generated/zod.gen';

type CredentialFieldProps<Input extends FieldValues, Output> = FormBinding<Input, Output> &
  Pick<TextFieldProps, 'label' | 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'>;

export function EmailField<Input extends FieldValues, Output>(
  props: Omit<CredentialFieldProps<Input, Output>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function CurrentPasswordField<Input extends FieldValues, Output>(
  props: CredentialFieldProps<Input, Output>,
): ReactElement {
  return <FormTextField isPassword autoComplete="current-password" {...props} />;
}

export function NewPasswordField<Input extends FieldValues, Output>(
  props: CredentialFieldProps<Input, Output>,
): ReactElement {
  const { t } = useTranslation();
  const hint = t('auth.passwordHint', { minimumLength: zSignUpRequest.shape.password.minLength });
  return <FormTextField isPassword autoComplete="new-password" hint={hint} {...props} />;
}
