import { t } from 'i18next';

import type { ListWorksData } from '../../services/api/generated';
import { formatPrice } from '../../utils/format';

export type Filters = Omit<NonNullable<ListWorksData['query']>, 'query' | 'sort' | 'cursor'>;

interface FilterLabel {
  name: string;
  label: string;
}

/** Describes the active filters of the sheet. The category has a row of chips of its own. */
export function getFilterLabels(filters: Filters): FilterLabel[] {
  const { saleType, minPrice, maxPrice, region, size, maxWidthCm, maxHeightCm, color } = filters;
  const labelByName = {
    saleType: saleType && t(`saleTypes.${saleType}`),
    minPrice: minPrice && t('explore.priceFrom', { price: formatPrice(minPrice) }),
    // Unlike a minimum of 0, a maximum of 0 restricts the results.
    maxPrice:
      typeof maxPrice === 'number' && t('explore.priceUpTo', { price: formatPrice(maxPrice) }),
    region: region && t(`regions.${region}`),
    size: size && t(`explore.sizes.${size}`),
    maxWidthCm: maxWidthCm && t('explore.widthUpTo', { length: maxWidthCm }),
    maxHeightCm: maxHeightCm && t('explore.heightUpTo', { length: maxHeightCm }),
    color: color && t(`explore.colors.${color}`),
  };
  return Object.entries(labelByName).flatMap(([name, label]) => (label ? [{ name, label }] : []));
}
