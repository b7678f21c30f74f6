import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { AppText } from '../AppText';

/** The reason beside an action that is disabled while offline. */
export function OfflineHint(): ReactElement | null {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <AppText variant="secondary" color="onSurfaceVariant" isCentered>
      {t('states.offlineAction')}
    </AppText>
  );
}

/** Holds a screen's main action above the home indicator. */
export function BottomBar({
  needsConnection = true,
  children,
}: PropsWithChildren<{ needsConnection?: boolean }>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>
      {needsConnection && <OfflineHint />}
      {children}
    </View>
  );
}

/** Lays buttons side by side and wraps them at large font sizes. Give the main one `flexGrow`. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
}));
