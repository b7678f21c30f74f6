import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useApiMutation } from '../../hooks/useApiMutation';
import type { GuardianConsentRequest } from '../../services/api/generated';
import { addGuardianConsentMutation } from '../../services/api/generated/@tanstack/react-query.gen';
import { zGuardianConsentRequest } from '../../services/api/generated/zod.gen';
import { applyFieldErrors, createFormResolver } from '../../utils/forms';

interface ConsentValues {
  guardianConsent: boolean;
  guardianEmail: string;
}

interface ConsentFormState {
  form: UseFormReturn<ConsentValues, unknown, GuardianConsentRequest>;
  isSubmitting: boolean;
  submitConsent(): void;
}

export function useConsentForm(ownEmail: string, onSuccess?: () => void): ConsentFormState {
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
  const { mutate, isPending } = useApiMutation({
    ...addGuardianConsentMutation(),
    successMessage: t('consent.success'),
    handleError: (error) => applyFieldErrors(form, error),
    onSuccess,
  });
  return {
    form,
    isSubmitting: isPending,
    submitConsent: form.handleSubmit((body) => mutate({ body })),
  };
}
