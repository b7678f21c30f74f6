import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Filters } from './filters';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ActionSheet } from '../../components/layout/ActionSheet';
import { Touchable } from '../../components/Touchable';
import { spacing, TOUCH_TARGET_SIZE } from '../../constants/theme';
import type { WorkSort } from '../../services/api/generated';
import { zWorkSort } from '../../services/api/generated/zod.gen';
import { joinDetails } from '../../utils/format';

interface ResultsToolbarProps {
  filters: Filters;
  sort: WorkSort;
  onSortChange(sort: WorkSort): void;
}

export function ResultsToolbar({
  filters: { category, region },
  sort,
  onSortChange,
}: ResultsToolbarProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sortLabel = t(`explore.sorts.${sort}`);
  return (
    <View style={styles.toolbar}>
      <AppText variant="secondary" color="onSurfaceVariant" style={styles.summary}>
        {joinDetails(
          category && t(`categories.${category}`),
          region ? t(`regions.${region}`) : t('explore.allRegions'),
        )}
      </AppText>
      <Touchable
        aria-label={`${t('explore.sortBy')}: ${sortLabel}`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.sortButton}
      >
        <AppText variant="secondary" weight="semiBold">
          {sortLabel}
        </AppText>
        <Icon name="chevron-down" size={14} />
      </Touchable>
      <ActionSheet
        title={t('explore.sortBy')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={zWorkSort.options.map((option) => ({
          label: t(`explore.sorts.${option}`),
          isSelected: option === sort,
          onPress: () => onSortChange(option),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
  summary: { flex: 1 },
  sortButton: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
  },
});
