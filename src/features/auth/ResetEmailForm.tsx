import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from './CredentialFields';
import { FormHeading } from './FormHeading';
import { FormLayout } from '../../components/forms/FormLayout';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { IconCircle } from '../../components/Icon';
import { useApiMutation } from '../../hooks/useApiMutation';
import { requestResetCodeMutation } from '../../services/api/generated/@tanstack/react-query.gen';
import { zResetCodeRequest } from '../../services/api/generated/zod.gen';
import { applyFieldErrors, createFormResolver } from '../../utils/forms';

interface ResetEmailFormProps {
  initialEmail: string;
  onCodeRequested(email: string): void;
}

export function ResetEmailForm({
  initialEmail,
  onCodeRequested,
}: ResetEmailFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: createFormResolver(zResetCodeRequest),
    defaultValues: { email: initialEmail },
  });
  const { mutate, isPending } = useApiMutation({
    ...requestResetCodeMutation(),
    handleError: (error) => applyFieldErrors(form, error),
    onSuccess: (_data, { body }) => onCodeRequested(body.email),
  });
  const submitForm = form.handleSubmit((body) => mutate({ body }));

  return (
    <FormLayout
      footer={
        <SubmitBar label={t('auth.reset.sendCode')} isLoading={isPending} onPress={submitForm} />
      }
    >
      <IconCircle name="key-outline" size={56} />
      <FormHeading title={t('auth.reset.emailHeading')} message={t('auth.reset.emailMessage')} />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
    </FormLayout>
  );
}
