import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconCircle } from '../../components/Icon';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function GuestHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.heading}>
        <IconCircle name="person-outline" size={64} />
        <View style={styles.text}>
          <AppText variant="heading">{t('myPage.guestTitle')}</AppText>
          <AppText variant="secondary" color="onSurfaceVariant">
            {t('states.guestMessage')}
          </AppText>
        </View>
      </View>
      <Button label={t('common.signIn')} onPress={() => navigation.navigate('SignIn')} />
      <Button
        variant="tinted"
        label={t('auth.createAccount')}
        onPress={() => navigation.navigate('SignUp')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
  text: { flex: 1, gap: 2 },
});
