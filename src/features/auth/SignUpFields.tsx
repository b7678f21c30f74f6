import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField, NewPasswordField } from './CredentialFields';
import { GuardianSection } from './GuardianSection';
import type { SignUpInput, SignUpOutput } from './signUpSchema';
import { focusOnSubmit } from '../../components/forms/focusOnSubmit';
import { FormTextField } from '../../components/forms/FormFields';
import { DisplayNameField, ProfileRegionField } from '../../components/forms/ProfileFields';

interface SignUpFieldsProps {
  form: UseFormReturn<SignUpInput, unknown, SignUpOutput>;
  isMinor: boolean;
}

/** Required fields follow the optional birth year, so that a short screen cannot hide it. */
export function SignUpFields({ form, isMinor }: SignUpFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <EmailField control={form.control} name="email" {...focusOnSubmit(form, 'password')} />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        {...focusOnSubmit(form, 'birthYear')}
      />
      <FormTextField
        control={form.control}
        name="birthYear"
        label={t('auth.signUp.birthYear')}
        placeholder={t('auth.signUp.birthYearPlaceholder')}
        hint={t('auth.signUp.birthYearHint')}
        inputMode="numeric"
        autoComplete="birthdate-year"
        returnKeyType="done"
      />
      {isMinor && <GuardianSection control={form.control} />}
      <ProfileRegionField control={form.control} name="region" />
      <DisplayNameField control={form.control} name="displayName" />
    </>
  );
}
