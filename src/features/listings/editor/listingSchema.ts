import dayjs from 'dayjs';
import { t } from 'i18next';
import { z } from 'zod';

import type { ListingValues } from './listingForm';
import { zSaleType, zWorkCreate } from '../../../services/api/generated/zod.gen';
import { getServerTime } from '../../../services/api/serverClock';
import { parseMeasurement } from '../../../utils/numbers';

function acceptAsText(schema: z.ZodType<unknown, number | null>): z.ZodType<unknown, string> {
  return z
    .string()
    .transform(parseMeasurement)
    .refine((value) => !Number.isNaN(value), { error: () => t('listings.editor.invalidNumber') })
    .pipe(schema);
}

/** The API lets a draft omit the field, but publishing needs it. */
function requireValue<Value>(
  field: z.ZodOptional<z.ZodNullable<z.ZodType<Value, Value>>>,
): z.ZodType<Value | null, Value | null> {
  return field.unwrap().refine((value) => value !== null);
}

function getCurrentYear(): number {
  return dayjs(getServerTime()).year();
}

const { shape } = zWorkCreate;
const medium = shape.medium.unwrap().unwrap();
const description = shape.description.unwrap().unwrap();
const durationDays = shape.durationDays.unwrap().unwrap();
const pastYear = z
  .number()
  .refine((year) => shape.year.safeParse(year).success && year <= getCurrentYear(), {
    error: () => t('listings.editor.invalidYear', { year: String(getCurrentYear()) }),
  });

export const fieldLimits = {
  titleLength: shape.title.maxLength,
  mediumLength: medium.maxLength,
  descriptionLength: description.maxLength,
  minimumDurationDays: durationDays.minValue,
  maximumDurationDays: durationDays.maxValue,
};

/** A size is shown only if it has both a width and a height. */
function requireInSize(name: 'widthCm' | 'heightCm'): z.core.$ZodCheck<Record<string, unknown>> {
  return z.refine<Record<string, unknown>>(
    (values) => values[name] !== null || !(values.widthCm || values.heightCm || values.depthCm),
    { path: [name], when: () => true, error: () => t('listings.editor.incompleteSize') },
  );
}

/** The rules of every field at publication. editorSteps chooses the fields that are checked. */
export const listingSchema: z.ZodType<unknown, ListingValues> = z
  .object({
    title: shape.title,
    category: requireValue(shape.category),
    medium: medium.min(1),
    widthCm: acceptAsText(shape.widthCm.unwrap()),
    heightCm: acceptAsText(shape.heightCm.unwrap()),
    depthCm: acceptAsText(shape.depthCm.unwrap()),
    year: acceptAsText(pastYear.nullable()),
    region: requireValue(shape.region),
    description,
    saleType: zSaleType,
    price: requireValue(shape.price),
    startPrice: requireValue(shape.startPrice),
    minIncrement: requireValue(shape.minIncrement),
    durationDays,
  })
  .check(requireInSize('widthCm'), requireInSize('heightCm'));
