import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { QueryView } from '../../components/states/QueryView';
import { SkeletonGroup, SkeletonLines } from '../../components/states/Skeleton';
import { spacing } from '../../constants/theme';
import { useSnackbar } from '../../context/SnackbarContext';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { getAppConfigOptions } from '../../services/api/generated/@tanstack/react-query.gen';

function ContactAddress({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();

  function composeEmail(): void {
    Linking.openURL(`mailto:${email}`).catch(() => showSnackbar(t('help.contact.noMailApp')));
  }

  return (
    <>
      <AppText weight="semiBold" selectable>
        {email}
      </AppText>
      <Button
        variant="tinted"
        icon="mail-outline"
        label={t('help.contact.action')}
        onPress={composeEmail}
      />
    </>
  );
}

export function ContactSection(): ReactElement {
  const { t } = useTranslation();
  const query = useScreenQuery(getAppConfigOptions());
  const skeleton = (
    <SkeletonGroup>
      <SkeletonLines />
    </SkeletonGroup>
  );
  return (
    <>
      <AppText variant="heading" role="heading" style={styles.heading}>
        {t('help.contact.heading')}
      </AppText>
      <Card style={styles.card}>
        <AppText color="onSurfaceVariant">{t('help.contact.text')}</AppText>
        <QueryView query={query} skeleton={skeleton}>
          {({ contactEmail }) => <ContactAddress email={contactEmail} />}
        </QueryView>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
  card: { gap: spacing.md, padding: spacing.lg },
});
