import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Filters, getFilterLabels } from './filters';
import { AppText } from '../../components/AppText';
import { Chip, ChipRow } from '../../components/Chip';
import { getCategoryOptions } from '../../components/forms/options';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';

export interface FilterChipsProps {
  filters: Filters;
  onFiltersChange(filters: Filters): void;
}

/** The category selector, and below it one removable chip for each other active filter. */
export function FilterChips({ filters, onFiltersChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const categoryOptions = [{ value: undefined, label: t('explore.all') }, ...getCategoryOptions()];
  const filterLabels = getFilterLabels(filters);
  return (
    <>
      <ChipRow>
        {categoryOptions.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            isSelected={value === filters.category}
            onPress={() => onFiltersChange({ ...filters, category: value })}
          />
        ))}
      </ChipRow>
      {filterLabels.length > 0 && (
        <ChipRow>
          {filterLabels.map(({ name, label }) => (
            <Touchable
              key={name}
              aria-label={t('explore.remove', { label })}
              hitSlop={spacing.xs}
              onPress={() => onFiltersChange({ ...filters, [name]: undefined })}
              style={styles.removableChip}
            >
              <AppText variant="secondary" weight="semiBold" color="primary">
                {label}
              </AppText>
              <Icon name="close" size={16} color="primary" />
            </Touchable>
          ))}
        </ChipRow>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  removableChip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: radii.chip,
    backgroundColor: colors.primaryTint,
  },
}));
