import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getNotificationText, ICON_BY_TYPE } from './notificationDisplay';
import { useNotifications, useOpenNotification } from './useNotifications';
import { AppText } from '../../components/AppText';
import { IconCircle } from '../../components/Icon';
import { PagedList } from '../../components/PagedList';
import { Thumbnail } from '../../components/RemoteImage';
import { RowListSkeleton } from '../../components/states/Skeleton';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useExploreAction } from '../../hooks/useExploreAction';
import type { NotificationItem } from '../../services/api/generated';
import { joinDetails } from '../../utils/format';
import { formatRelativeTime } from '../../utils/formatTime';

function NotificationRow({ notification }: { notification: NotificationItem }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openNotification = useOpenNotification();
  const [icon, tone] = ICON_BY_TYPE[notification.type];
  const text = getNotificationText(notification);
  const time = formatRelativeTime(notification.createdAt);
  return (
    <Touchable
      role="link"
      aria-label={joinDetails(!notification.isRead && t('notifications.unread'), text, time)}
      onPress={() => openNotification(notification)}
      style={[styles.row, !notification.isRead && styles.unread]}
    >
      <IconCircle name={icon} tone={tone} />
      <View style={styles.text}>
        <AppText weight={notification.isRead ? 'regular' : 'semiBold'}>{text}</AppText>
        <AppText variant="caption" color={notification.isRead ? 'onSurfaceVariant' : 'primary'}>
          {time}
        </AppText>
      </View>
      {notification.work && <Thumbnail image={notification.work.cover} size={48} />}
    </Touchable>
  );
}

export function NotificationList(): ReactElement {
  const { t } = useTranslation();
  const exploreAction = useExploreAction();
  return (
    <PagedList
      query={useNotifications()}
      keyExtractor={(notification) => notification.id}
      renderItem={({ item }) => <NotificationRow notification={item} />}
      skeleton={<RowListSkeleton hasAvatars />}
      errorTitle={t('notifications.errorTitle')}
      emptyState={{
        icon: 'notifications-outline',
        title: t('notifications.emptyTitle'),
        message: t('notifications.emptyMessage'),
        action: exploreAction,
      }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
  },
  unread: { borderColor: colors.primaryOutline, backgroundColor: colors.primaryTint },
  text: { flex: 1, gap: 2 },
}));
