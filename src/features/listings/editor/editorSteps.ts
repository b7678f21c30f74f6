import type { ListingFieldName, ListingValues } from './listingForm';
import { listingSchema } from './listingSchema';
import type { SaleType } from '../../../services/api/generated';

export const EDITOR_STEPS = ['photos', 'details', 'price'] as const;

export type EditorStep = (typeof EDITOR_STEPS)[number];
type FormStep = Exclude<EditorStep, 'photos'>;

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
  step: FormStep,
  values: ListingValues,
  mode: SaveMode,
): ListingFieldName[] {
  const names = step === 'details' ? DETAIL_FIELDS : PRICE_FIELDS[values.saleType];
  const isFilled = (name: ListingFieldName): boolean => String(values[name] ?? '').trim() !== '';
  return mode === 'complete' ? names : names.filter((name) => name === 'title' || isFilled(name));
}

/** Returns the earliest step that shows one of `fieldNames`. */
export function findFirstStep(fieldNames: string[]): FormStep {
  return DETAIL_FIELDS.some((name) => fieldNames.includes(name)) ? 'details' : 'price';
}

export function areStepFieldsValid(step: FormStep, values: ListingValues): boolean {
  const issues = listingSchema.safeParse(values).error?.issues ?? [];
  const invalidNames = issues.map((issue) => issue.path[0]);
  return !getFieldsToValidate(step, values, 'complete').some((name) => invalidNames.includes(name));
}
