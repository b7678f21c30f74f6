import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { AppText } from '../AppText';
import { Divider } from '../Card';
import { Icon } from '../Icon';

/** A card's last row, whose text says what the viewer has to do next. */
export function NextStepRow({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      <Divider />
      <View style={styles.row}>
        <Icon name="time-outline" size={16} color="primary" />
        <AppText variant="secondary" weight="semiBold" color="primary" style={styles.text}>
          {children}
        </AppText>
        <Icon name="chevron-forward" size={16} color="onSurfaceVariant" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  text: { flex: 1 },
});
