import type { ListingFieldName, ListingValues } from './listingForm';
import type { SaleType } from '../../../services/api/generated';

export const EDITOR_STEPS = ['photos', 'details', 'price'] as const;

export type EditorStep = (typeof EDITOR_STEPS)[number];

/** `draft` needs only a title. `complete` needs everything that a published work has. */
export type SaveMode = 'draft' | 'complete';

const DETAIL_FIELDS: ListingFieldName[] = [
  'title',
  'category',
  'medium',
  'widthCm',
  'heightCm',
  'depthCm',
  'year',
  'region',
  'description',
];

const PRICE_FIELDS: Record<SaleType, ListingFieldName[]> = {
  fixed: ['price'],
  auction: ['startPrice', 'minIncrement', 'durationDays'],
};

export function getFieldsToValidate(
  step: Exclude<EditorStep, 'photos'>,
  values: ListingValues,
  mode: SaveMode,
): ListingFieldName[] {
  const names = step === 'details' ? DETAIL_FIELDS : PRICE_FIELDS[values.saleType];
  const isFilled = (name: ListingFieldName): boolean => String(values[name] ?? '').trim() !== '';
  return mode === 'complete' ? names : names.filter((name) => name === 'title' || isFilled(name));
}
