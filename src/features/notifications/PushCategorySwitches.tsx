import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PUSH_CATEGORIES } from './pushCategories';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { ListGroup } from '../../components/ListRow';
import { spacing } from '../../constants/theme';
import { useSnackbar } from '../../context/SnackbarContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../services/api/errors';
import type { NotificationSettings } from '../../services/api/generated';
import { updateNotificationSettingsMutation } from '../../services/api/generated/@tanstack/react-query.gen';

export function PushCategorySwitches({
  storedSettings,
}: {
  storedSettings: NotificationSettings;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const update = useMutation({
    ...updateNotificationSettingsMutation(),
    // One scope sends quick successive changes in order.
    scope: { id: 'notificationSettings' },
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });
  const settings = update.isPending ? update.variables.body : storedSettings;
  return (
    <ListGroup>
      {PUSH_CATEGORIES.map((category) => (
        <SwitchRow
          key={category}
          label={t(`notifications.categories.${category}.label`)}
          description={t(`notifications.categories.${category}.description`)}
          value={settings[category]}
          isDisabled={!isOnline}
          onChange={(isEnabled) => update.mutate({ body: { ...settings, [category]: isEnabled } })}
          style={styles.row}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 14, paddingVertical: spacing.md } });
