import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignUpFields } from './SignUpFields';
import {
  createSignUpSchema,
  needsGuardianConsent,
  type SignUpInput,
  type SignUpOutput,
} from './signUpSchema';
import { useSignIn } from './useSignIn';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { FormLayout } from '../../components/forms/FormLayout';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { getCurrentLanguage } from '../../i18n';
import { signUp } from '../../services/api/generated';
import { getAppConfigOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { applyFieldErrors, createFormResolver } from '../../utils/forms';

const DEFAULT_VALUES: Partial<SignUpInput> = {
  email: '',
  password: '',
  displayName: '',
  region: undefined,
  birthYear: '',
  guardianConsent: false,
  guardianEmail: '',
};

export function SignUpForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const earliestMinorBirthYear = useScreenQuery(getAppConfigOptions()).data?.earliestMinorBirthYear;
  const form = useForm<SignUpInput, unknown, SignUpOutput>({
    resolver: createFormResolver(createSignUpSchema(earliestMinorBirthYear)),
    defaultValues: DEFAULT_VALUES,
  });
  const birthYear = useWatch({ control: form.control, name: 'birthYear' });
  const { submitRequest, isPending } = useSignIn({
    requestTokens: (fields: SignUpOutput) =>
      signUp({ body: { ...fields, language: getCurrentLanguage() } }),
    successMessage: t('auth.signUp.success'),
    hasUnsavedInput: form.formState.isDirty,
    handleError: (error) => applyFieldErrors(form, error, { emailTaken: 'email' }),
  });

  return (
    <FormLayout
      footer={
        <SubmitBar
          label={t('auth.signUp.submit')}
          isLoading={isPending}
          onPress={form.handleSubmit(submitRequest)}
        />
      }
    >
      <SignUpFields form={form} isMinor={needsGuardianConsent(birthYear, earliestMinorBirthYear)} />
      <Divider />
      <View>
        <AppText variant="secondary" color="onSurfaceVariant" isCentered>
          {t('auth.signUp.rulesNote')}
        </AppText>
        <Button
          variant="text"
          size="small"
          label={t('auth.signUp.rulesLink')}
          onPress={() => navigation.navigate('Help')}
        />
      </View>
    </FormLayout>
  );
}
