import { t } from 'i18next';
import type { Control, UseFormSetFocus } from 'react-hook-form';
import { z } from 'zod';

import type { Filters } from './filters';
import { zListWorksQuery } from '../../services/api/generated/zod.gen';
import { parseMeasurement } from '../../utils/numbers';

const wallLengthSchema = z
  .string()
  .transform(parseMeasurement)
  .refine((length) => !Number.isNaN(length), { error: () => t('explore.wallLengthError') })
  .pipe(zListWorksQuery.shape.maxWidthCm.unwrap());

export const filterFormSchema = zListWorksQuery
  .omit({ query: true, sort: true, cursor: true })
  .extend({ maxWidthCm: wallLengthSchema, maxHeightCm: wallLengthSchema })
  .refine(({ minPrice, maxPrice }) => (minPrice ?? 0) <= (maxPrice ?? Infinity), {
    path: ['maxPrice'],
    error: () => t('explore.priceRangeError'),
  });

type FilterFormValues = z.input<typeof filterFormSchema>;

export interface FilterFieldProps {
  control: Control<FilterFormValues, unknown, z.output<typeof filterFormSchema>>;
}

export interface FilterFieldPairProps extends FilterFieldProps {
  setFocus: UseFormSetFocus<FilterFormValues>;
}

/** An unset filter becomes null, because react-hook-form does not reset a field to undefined. */
export function convertToFormValues(filters: Filters): FilterFormValues {
  return {
    category: filters.category,
    saleType: filters.saleType ?? null,
    minPrice: filters.minPrice ?? null,
    maxPrice: filters.maxPrice ?? null,
    region: filters.region ?? null,
    size: filters.size ?? null,
    color: filters.color ?? null,
    maxWidthCm: String(filters.maxWidthCm ?? ''),
    maxHeightCm: String(filters.maxHeightCm ?? ''),
  };
}

/** Omits the unset filters, so that equal searches share one cache entry. */
export function omitUnsetFilters(filters: Filters): Filters {
  return Object.fromEntries(Object.entries(filters).filter(([, value]) => value !== null));
}
