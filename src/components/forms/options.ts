import { t } from 'i18next';

import type { Category, Region } from '../../services/api/generated';
import { zCategory, zRegion } from '../../services/api/generated/zod.gen';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface SelectionProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function getRegionOptions(): Option<Region>[] {
  return zRegion.options.map((value) => ({ value, label: t(`regions.${value}`) }));
}

export function getCategoryOptions(): Option<Category>[] {
  return zCategory.options.map((value) => ({ value, label: t(`categories.${value}`) }));
}
