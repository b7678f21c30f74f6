import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { spacing } from '../constants/theme';

interface Fact {
  label: string;
  value: string | null;
}

/** Rows of a label and its value. A fact with an empty value is omitted. */
export function FactList({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <View style={styles.list}>
      {facts
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <View key={label} accessible style={styles.row}>
            <AppText color="onSurfaceVariant" style={styles.label}>
              {label}
            </AppText>
            <AppText style={styles.value}>{value}</AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  label: { minWidth: 80 },
  value: { flex: 1 },
});
