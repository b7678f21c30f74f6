import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField, NewPasswordField } from './CredentialFields';
import type { SignUpInput, SignUpOutput } from './signUpSchema';
import { FormSelectField, FormTextField } from '../../components/forms/FormFields';
import { getRegionOptions } from '../../components/forms/options';
import { zSignUpRequest } from '../../services/api/generated/zod.gen';

export function SignUpFields({
  form: { control, setFocus },
}: {
  form: UseFormReturn<SignUpInput, unknown, SignUpOutput>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <EmailField
        control={control}
        name="email"
        label={t('auth.email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('displayName')}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t('myPage.profile.displayName')}
        hint={t('myPage.profile.displayNameHint')}
        characterLimit={zSignUpRequest.shape.displayName.maxLength}
        textContentType="nickname"
        returnKeyType="done"
      />
      <FormSelectField
        control={control}
        name="region"
        label={t('myPage.profile.region')}
        placeholder={t('myPage.profile.regionPlaceholder')}
        options={getRegionOptions()}
      />
      <FormTextField
        control={control}
        name="birthYear"
        label={t('auth.signUp.birthYear')}
        placeholder={t('auth.signUp.birthYearPlaceholder')}
        hint={t('auth.signUp.birthYearHint')}
        inputMode="numeric"
        autoComplete="birthdate-year"
        returnKeyType="done"
      />
    </>
  );
}
