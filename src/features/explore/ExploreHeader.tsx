import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterChips, type FilterChipsProps } from './FilterChips';
import { getFilterLabels } from './filters';
import { recordSearch, type SearchInput } from './useSearchInput';
import { Button } from '../../components/Button';
import { CountBadge } from '../../components/CountBadge';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { SearchField } from '../../components/works/SearchField';
import { CONTROL_HEIGHT, radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';

interface ExploreHeaderProps extends FilterChipsProps {
  searchInput: SearchInput;
  onFilterButtonPress(): void;
}

export function ExploreHeader({
  searchInput,
  filters,
  onFiltersChange,
  onFilterButtonPress,
}: ExploreHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const filterCount = getFilterLabels(filters).length;
  return (
    <View style={styles.header}>
      <View style={styles.searchRow}>
        <View style={styles.searchField}>
          <SearchField
            search={searchInput}
            placeholder={t('explore.searchPlaceholder')}
            autoFocus={searchInput.isHistoryVisible}
            onFocus={searchInput.startEditing}
            // Results appear during typing, so many searches end without a submit.
            onBlur={() => recordSearch(searchInput.textStore.getValue())}
          />
        </View>
        {searchInput.isHistoryVisible ? (
          <Button
            variant="text"
            size="medium"
            label={t('common.cancel')}
            onPress={() => searchInput.submitText('')}
          />
        ) : (
          <Touchable
            aria-label={
              filterCount
                ? t('explore.activeFilters', { count: filterCount })
                : t('explore.filters')
            }
            onPress={onFilterButtonPress}
            style={styles.filterButton}
          >
            <Icon name="options-outline" />
            <CountBadge count={filterCount} style={styles.badge} />
          </Touchable>
        )}
      </View>
      {!searchInput.isHistoryVisible && (
        <FilterChips filters={filters} onFiltersChange={onFiltersChange} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingVertical: spacing.sm, borderBottomWidth: 1, borderColor: colors.outlineVariant },
  searchRow: { flexDirection: 'row', gap: 10, paddingHorizontal: spacing.lg, paddingBottom: 6 },
  searchField: { flex: 1 },
  filterButton: {
    width: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
  badge: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
