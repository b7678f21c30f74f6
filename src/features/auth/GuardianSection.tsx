import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SignUpInput, SignUpOutput } from './signUpSchema';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GuardianConsentCheckbox, GuardianEmailField } from '../../components/forms/GuardianFields';
import { IconCircle } from '../../components/Icon';
import { spacing } from '../../constants/theme';

export function GuardianSection({
  control,
}: {
  control: Control<SignUpInput, unknown, SignUpOutput>;
}): ReactElement {
  const { t } = useTranslation();
  const hasConsent = useWatch({ control, name: 'guardianConsent' });
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconCircle name="people-outline" tone="warning" />
        <AppText variant="button" role="heading" style={styles.label}>
          {t('auth.signUp.guardianTitle')}
        </AppText>
      </View>
      <AppText color="onSurfaceVariant">{t('auth.signUp.guardianMessage')}</AppText>
      <GuardianConsentCheckbox control={control} name="guardianConsent" />
      {hasConsent && <GuardianEmailField control={control} name="guardianEmail" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  label: { flex: 1 },
});
