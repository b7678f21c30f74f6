import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListGroup, ListRow } from '../../components/ListRow';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { CurrentUser } from '../../services/api/generated';
import { formatDate } from '../../utils/formatTime';

function ReadOnlyField({ label, value }: { label: string; value: string | number }): ReactElement {
  return (
    <View accessible style={styles.field}>
      <AppText variant="secondary" color="onSurfaceVariant">
        {label}
      </AppText>
      <AppText weight="semiBold" selectable>
        {value}
      </AppText>
    </View>
  );
}

export function AccountSettings({ user }: { user: CurrentUser }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <ListGroup>
        <ReadOnlyField label={t('account.email')} value={user.email} />
        {user.birthYear !== null && (
          <ReadOnlyField label={t('account.birthYear')} value={user.birthYear} />
        )}
        <ReadOnlyField label={t('account.joined')} value={formatDate(user.createdAt, 'date')} />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="key-outline"
          label={t('account.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        {(user.guardianConsent || user.isBrowseOnly) && (
          <ListRow
            icon="people-outline"
            label={t('consent.title')}
            value={t(`consent.statuses.${user.guardianConsent ? 'granted' : 'missing'}`)}
            onPress={() => navigation.navigate('GuardianConsent')}
          />
        )}
        <ListRow
          icon="trash-outline"
          isDestructive
          label={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: 14, paddingVertical: spacing.md } });
