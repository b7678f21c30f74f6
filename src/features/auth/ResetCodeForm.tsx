import { t as translate } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { NewPasswordField } from './CredentialFields';
import { FormHeading } from './FormHeading';
import { useSignIn } from './useSignIn';
import { Button } from '../../components/Button';
import { focusOnSubmit } from '../../components/forms/focusOnSubmit';
import { FormTextField } from '../../components/forms/FormFields';
import { FormLayout } from '../../components/forms/FormLayout';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { IconCircle } from '../../components/Icon';
import { ButtonRow } from '../../components/layout/BottomBar';
import { useApiMutation } from '../../hooks/useApiMutation';
import { type PasswordResetRequest, resetPassword } from '../../services/api/generated';
import { requestResetCodeMutation } from '../../services/api/generated/@tanstack/react-query.gen';
import { zPasswordResetRequest } from '../../services/api/generated/zod.gen';
import { applyFieldErrors, createFormResolver } from '../../utils/forms';

const formSchema = zPasswordResetRequest.extend({
  code: z
    .string()
    .transform((text) => text.normalize('NFKC').replace(/\D/g, ''))
    .refine((code) => zPasswordResetRequest.shape.code.safeParse(code).success, {
      error: () => translate('auth.reset.codeInvalid'),
    }),
});

interface ResetCodeFormProps {
  email: string;
  onChangeEmail(): void;
}

export function ResetCodeForm({ email, onChangeEmail }: ResetCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: createFormResolver(formSchema),
    defaultValues: { email, code: '', newPassword: '' },
  });
  const resendCode = useApiMutation({
    ...requestResetCodeMutation(),
    successMessage: t('auth.reset.codeResent'),
    onSuccess: () => form.resetField('code'),
  });
  const { submitRequest, isPending } = useSignIn({
    requestTokens: (body: PasswordResetRequest) => resetPassword({ body }),
    successMessage: t('auth.reset.success'),
    hasUnsavedInput: form.formState.isDirty,
    handleError: (error) => applyFieldErrors(form, error, { invalidResetCode: 'code' }),
  });
  const submitForm = form.handleSubmit(submitRequest);

  return (
    <FormLayout
      footer={
        <SubmitBar label={t('auth.reset.submit')} isLoading={isPending} onPress={submitForm} />
      }
    >
      <IconCircle name="mail-unread-outline" size={56} />
      <FormHeading
        title={t('auth.reset.codeHeading')}
        message={t('auth.reset.codeMessage', { email })}
      />
      <FormTextField
        control={form.control}
        name="code"
        label={t('auth.reset.code')}
        hint={t('auth.reset.codeHint')}
        isEmphasized
        inputMode="numeric"
        autoComplete="one-time-code"
        {...focusOnSubmit(form, 'newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <ButtonRow>
        <Button
          variant="tinted"
          size="small"
          label={t('auth.reset.resendCode')}
          needsConnection
          isLoading={resendCode.isPending}
          onPress={() => resendCode.mutate({ body: { email } })}
        />
        <Button
          variant="neutral"
          size="small"
          label={t('auth.reset.changeEmail')}
          onPress={onChangeEmail}
        />
      </ButtonRow>
    </FormLayout>
  );
}
