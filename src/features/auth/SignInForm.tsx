import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CurrentPasswordField, EmailField } from './CredentialFields';
import { useSignIn } from './useSignIn';
import { Button } from '../../components/Button';
import { focusOnSubmit } from '../../components/forms/focusOnSubmit';
import { OfflineHint } from '../../components/layout/BottomBar';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { signIn, type SignInRequest } from '../../services/api/generated';
import { zSignInRequest } from '../../services/api/generated/zod.gen';
import { applyFieldErrors, createFormResolver } from '../../utils/forms';

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useForm({
    resolver: createFormResolver(zSignInRequest),
    defaultValues: { email: '', password: '' },
  });
  const { submitRequest, isPending } = useSignIn({
    requestTokens: (body: SignInRequest) => signIn({ body }),
    successMessage: t('auth.signIn.success'),
    handleError: (error) => applyFieldErrors(form, error, { invalidCredentials: 'password' }),
  });
  const submitForm = form.handleSubmit(submitRequest);

  return (
    <>
      <EmailField control={form.control} name="email" {...focusOnSubmit(form, 'password')} />
      <View style={styles.actions}>
        <CurrentPasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
        <Button
          variant="text"
          size="medium"
          label={t('auth.forgotPassword')}
          onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
          style={styles.forgotPassword}
        />
        <OfflineHint />
        <Button
          label={t('common.signIn')}
          needsConnection
          isLoading={isPending}
          onPress={submitForm}
        />
        <Button
          variant="tinted"
          label={t('auth.createAccount')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  forgotPassword: { alignSelf: 'flex-end' },
});
