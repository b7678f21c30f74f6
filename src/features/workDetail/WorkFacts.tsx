import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Card';
import { spacing } from '../../constants/theme';
import type { WorkDetail } from '../../services/api/generated';
import { formatDimensions } from '../../utils/format';

export function WorkFacts({ work }: { work: WorkDetail }): ReactElement {
  const { t } = useTranslation();
  const facts = [
    { label: t('workDetail.medium'), value: work.medium },
    { label: t('workDetail.size'), value: formatDimensions(work) },
    { label: t('workDetail.region'), value: work.region && t(`regions.${work.region}`) },
  ].filter(({ value }) => value);
  return (
    <View style={styles.facts}>
      <Divider />
      {facts.map(({ label, value }) => (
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
  facts: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  label: { minWidth: 80 },
  value: { flex: 1 },
});
