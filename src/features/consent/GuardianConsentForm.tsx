import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConsentForm } from './useConsentForm';
import { FormLayout } from '../../components/forms/FormLayout';
import { GuardianConsentCheckbox, GuardianEmailField } from '../../components/forms/GuardianFields';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { useUnsavedInputGuard } from '../../hooks/useUnsavedInputGuard';

/** `children` explain the form and scroll above its fields. */
export function GuardianConsentForm({
  ownEmail,
  children,
}: PropsWithChildren<{ ownEmail: string }>): ReactElement {
  const { t } = useTranslation();
  const { form, isSubmitting, submitConsent } = useConsentForm(ownEmail);
  useUnsavedInputGuard(form.formState.isDirty);
  const footer = (
    <SubmitBar label={t('consent.submit')} isLoading={isSubmitting} onPress={submitConsent} />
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
