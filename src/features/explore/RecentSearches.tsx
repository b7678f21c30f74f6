import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { SectionHeader } from '../../components/SectionHeader';
import { Touchable } from '../../components/Touchable';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../constants/theme';

interface RecentSearchesProps {
  queries: string[];
  onSelect(query: string): void;
  onChange(queries: string[]): void;
}

export function RecentSearches({ queries, onSelect, onChange }: RecentSearchesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeader
        title={t('explore.recentSearches')}
        actionLabel={t('explore.clearHistory')}
        onActionPress={() => onChange([])}
      />
      <View style={styles.queries}>
        {queries.map((query) => (
          <Card key={query} style={styles.chip}>
            <Touchable onPress={() => onSelect(query)} style={styles.queryButton}>
              <AppText numberOfLines={1}>{query}</AppText>
            </Touchable>
            <IconButton
              icon="close"
              size={16}
              color="onSurfaceVariant"
              label={t('explore.remove', { label: query })}
              onPress={() => onChange(queries.filter((otherQuery) => otherQuery !== query))}
            />
          </Card>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  queries: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  chip: { maxWidth: '100%', flexDirection: 'row', borderRadius: radii.circle },
  queryButton: {
    minWidth: TOUCH_TARGET_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
    paddingLeft: spacing.lg,
  },
});
