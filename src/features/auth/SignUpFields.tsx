import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField, NewPasswordField } from './CredentialFields';
import { GuardianSection } from './GuardianSection';
import type { SignUpInput, SignUpOutput } from './signUpSchema';
import { focusOnSubmit } from '../../components/forms/focusOnSubmit';
import { FormSelectField, FormTextField } from '../../components/forms/FormFields';
import { getRegionOptions } from '../../components/forms/options';
import { zSignUpRequest } from '../../services/api/generated/zod.gen';

interface SignUpFieldsProps {
  form: UseFormReturn<SignUpInput, unknown, SignUpOutput>;
  isMinor: boolean;
}

/** Required fields follow the optional birth year, so that a short screen cannot hide it. */
export function SignUpFields({ form, isMinor }: SignUpFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        {...focusOnSubmit(form, 'password')}
      />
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
      <FormSelectField
        control={form.control}
        name="region"
        label={t('myPage.profile.region')}
        placeholder={t('myPage.profile.regionPlaceholder')}
        options={getRegionOptions()}
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('myPage.profile.displayName')}
        hint={t('myPage.profile.displayNameHint')}
        characterLimit={zSignUpRequest.shape.displayName.maxLength}
        textContentType="nickname"
        returnKeyType="done"
      />
    </>
  );
}
