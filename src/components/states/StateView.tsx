import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing, type Tone } from '../../constants/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconCircle, type IconName } from '../Icon';

export interface StateViewProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

/** An empty, error, offline, guest or not-found state, with one next step. */
export function StateView({ icon, title, message, tone, action }: StateViewProps): ReactElement {
  // Scrolls only when large text overflows, so an enclosing list keeps its pull to refresh.
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <IconCircle name={icon} size={88} tone={tone} />
      <AppText variant="heading" role="heading" isCentered style={styles.spaced}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" isCentered>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.spaced} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  spaced: { marginTop: spacing.md },
});
