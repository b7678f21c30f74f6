import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function OfflineBanner({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color="onOverlay" />
      <AppText variant="secondary" color="onOverlay" style={styles.message}>
        <AppText variant="secondary" weight="bold" color="onOverlay">
          {t('states.offline')}
        </AppText>
        {'  '}
        <AppText variant="secondary" color="onOverlay">
          {message ?? t('states.offlineBanner')}
        </AppText>
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    backgroundColor: colors.banner,
  },
  message: { flex: 1 },
}));
