/** The profile inputs that Sign up and Edit profile share. */
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { focusOnSubmit } from './focusOnSubmit';
import { type FormBinding, FormSelectField, FormTextField } from './FormFields';
import { getRegionOptions } from './options';
import { zSignUpRequest } from '../../services/api/generated/zod.gen';

export function DisplayNameField<Input extends FieldValues, Output>(
  props: FormBinding<Input, Output> & Partial<ReturnType<typeof focusOnSubmit>>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('myPage.profile.displayName')}
      hint={t('myPage.profile.displayNameHint')}
      characterLimit={zSignUpRequest.shape.displayName.maxLength}
      textContentType="nickname"
      returnKeyType="done"
      {...props}
    />
  );
}

export function ProfileRegionField<Input extends FieldValues, Output>(
  binding: FormBinding<Input, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSelectField
      label={t('myPage.profile.region')}
      placeholder={t('myPage.profile.regionPlaceholder')}
      options={getRegionOptions()}
      {...binding}
    />
  );
}
