import type { PropsWithChildren, ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormLayout } from '../../components/forms/FormLayout';
import { GuardianConsentCheckbox, GuardianEmailField } from '../../components/forms/GuardianFields';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useUnsavedInputGuard } from '../../hooks/useUnsavedInputGuard';
import { addGuardianConsentMutation } from '../../services/api/generated/@tanstack/react-query.gen';
import { zGuardianConsentRequest } from '../../services/api/generated/zod.gen';
import { applyFieldErrors, createFormResolver } from '../../utils/forms';

/** `children` explain the form and scroll above its fields. */
export function GuardianConsentForm({
  ownEmail,
  children,
}: PropsWithChildren<{ ownEmail: string }>): ReactElement {
  const { t } = useTranslation();
  const schema = z.object({
    guardianConsent: z.boolean().pipe(z.literal(true, t('consent.checkboxRequired'))),
    guardianEmail: zGuardianConsentRequest.shape.guardianEmail.refine(
      (email) => email.toLowerCase() !== ownEmail,
      t('auth.signUp.guardianEmailIsOwn'),
    ),
  });
  const form = useForm({
    resolver: createFormResolver(schema),
    defaultValues: { guardianConsent: false, guardianEmail: '' },
  });
  useUnsavedInputGuard(form.formState.isDirty);
  const { mutate, isPending } = useApiMutation({
    ...addGuardianConsentMutation(),
    successMessage: t('consent.success'),
    handleError: (error) => applyFieldErrors(form, error),
  });
  const submitConsent = form.handleSubmit((body) => mutate({ body }));
  const footer = (
    <SubmitBar label={t('consent.submit')} isLoading={isPending} onPress={submitConsent} />
  );
  return (
    <FormLayout footer={footer}>
      {children}
      <GuardianConsentCheckbox control={form.control} name="guardianConsent" />
      <GuardianEmailField
        control={form.control}
        name="guardianEmail"
        onSubmitEditing={submitConsent}
      />
    </FormLayout>
  );
}
