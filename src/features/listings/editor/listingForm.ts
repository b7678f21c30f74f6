/** The editor's form values and their conversion to and from the API's. */
import type { UseFormReturn } from 'react-hook-form';

import type {
  Category,
  Region,
  SaleType,
  WorkCreate,
  WorkDetail,
} from '../../../services/api/generated';
import { parseMeasurement } from '../../../utils/numbers';

const DEFAULT_DURATION_DAYS = 7;
const DEFAULT_MINIMUM_INCREMENT = 1_000;

/** Sizes and the year stay text, so that input such as "60." survives while it is typed. */
export interface ListingValues {
  title: string;
  category: Category | null;
  medium: string;
  widthCm: string;
  heightCm: string;
  depthCm: string;
  year: string;
  region: Region | null;
  description: string;
  saleType: SaleType;
  price: number | null;
  startPrice: number | null;
  minIncrement: number | null;
  durationDays: number;
}

export type ListingFieldName = keyof ListingValues;
export type ListingForm = UseFormReturn<ListingValues, unknown, unknown>;

export function createListingValues(
  work: WorkDetail | undefined,
  userRegion: Region,
): ListingValues {
  return {
    title: work?.title ?? '',
    category: work?.category ?? null,
    medium: work?.medium ?? '',
    widthCm: String(work?.widthCm ?? ''),
    heightCm: String(work?.heightCm ?? ''),
    depthCm: String(work?.depthCm ?? ''),
    year: String(work?.year ?? ''),
    region: work?.region ?? userRegion,
    description: work?.description ?? '',
    saleType: work?.saleType ?? 'fixed',
    price: work?.price ?? null,
    startPrice: work?.startPrice ?? null,
    minIncrement: work?.minIncrement ?? DEFAULT_MINIMUM_INCREMENT,
    durationDays: work?.durationDays ?? DEFAULT_DURATION_DAYS,
  };
}

export function createWorkBody(values: ListingValues, imagePaths: string[]): WorkCreate {
  // The other sale type's fields are not validated, so they are not sent.
  const unusedPricing =
    values.saleType === 'fixed'
      ? { startPrice: null, minIncrement: null, durationDays: null }
      : { price: null };
  return {
    ...values,
    ...unusedPricing,
    imagePaths,
    widthCm: parseMeasurement(values.widthCm),
    heightCm: parseMeasurement(values.heightCm),
    depthCm: parseMeasurement(values.depthCm),
    year: parseMeasurement(values.year),
  };
}
