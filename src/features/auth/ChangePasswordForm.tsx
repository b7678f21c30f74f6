import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CurrentPasswordField, NewPasswordField } from './CredentialFields';
import { Button } from '../../components/Button';
import { focusOnSubmit } from '../../components/forms/focusOnSubmit';
import { FormLayout } from '../../components/forms/FormLayout';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { Notice } from '../../components/Notice';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useSession';
import { useUnsavedInputGuard } from '../../hooks/useUnsavedInputGuard';
import { changePasswordMutation } from '../../services/api/generated/@tanstack/react-query.gen';
import { zPasswordChangeRequest } from '../../services/api/generated/zod.gen';
import { applyFieldErrors, createFormResolver } from '../../utils/forms';

export function ChangePasswordForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const email = useCurrentUser()?.email;
  const form = useForm({
    resolver: createFormResolver(zPasswordChangeRequest),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const allowLeaving = useUnsavedInputGuard(form.formState.isDirty);
  const { mutate, isPending } = useApiMutation({
    ...changePasswordMutation(),
    successMessage: t('auth.change.success'),
    handleError: (error) => applyFieldErrors(form, error, { wrongPassword: 'currentPassword' }),
    onSuccess: allowLeaving,
  });
  const submitForm = form.handleSubmit((body) =>
    mutate({ body }, { onSuccess: navigation.goBack }),
  );

  /** Replaces this screen, because a completed reset leaves no password to change. */
  function openPasswordReset(): void {
    allowLeaving();
    navigation.replace('ResetPassword', { email });
  }

  return (
    <FormLayout
      footer={
        <SubmitBar label={t('auth.change.title')} isLoading={isPending} onPress={submitForm} />
      }
    >
      <CurrentPasswordField
        control={form.control}
        name="currentPassword"
        label={t('auth.change.currentPassword')}
        {...focusOnSubmit(form, 'newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Notice icon="shield-checkmark-outline" message={t('auth.change.otherDevices')} />
      <Button
        variant="text"
        size="medium"
        label={t('auth.forgotPassword')}
        onPress={openPasswordReset}
      />
    </FormLayout>
  );
}
