import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { spacing, TOUCH_TARGET_SIZE } from '../constants/theme';

interface SectionHeaderProps {
  title: string;
  /** Defaults to "See all". */
  actionLabel?: string;
  onActionPress?(): void;
}

export function SectionHeader({
  title,
  actionLabel,
  onActionPress,
}: SectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const label = actionLabel ?? t('common.seeAll');
  return (
    <View style={styles.header}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {onActionPress && (
        <Button
          variant="text"
          size="medium"
          label={label}
          accessibilityLabel={`${label}: ${title}`}
          onPress={onActionPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1 },
});
