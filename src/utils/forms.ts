import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import type { FieldValues, Path, Resolver, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { formatPrice } from './format';
import { normalizeText } from './text';
import { getErrorMessage, getErrorResponse } from '../services/api/errors';
import type { ErrorCode } from '../services/api/generated';

const PRICE_FIELD_PATTERN = /price|amount|increment|budget/i;

function describeLimit(
  issue: z.core.$ZodRawIssue,
  bound: 'minimum' | 'maximum',
  limit: number,
): string {
  if (typeof issue.input === 'string') {
    return t(`validation.${bound}Length`, { count: limit });
  }
  const isPrice = PRICE_FIELD_PATTERN.test(String(issue.path?.at(-1)));
  return t(`validation.${bound}`, { limit: isPrice ? formatPrice(limit) : String(limit) });
}

function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return t('validation.required');
  }
  switch (issue.code) {
    case 'too_small':
      return describeLimit(issue, 'minimum', Number(issue.minimum));
    case 'too_big':
      return describeLimit(issue, 'maximum', Number(issue.maximum));
    case 'invalid_format':
      return t(issue.format === 'email' ? 'validation.email' : 'validation.invalid');
    default:
      return t('validation.invalid');
  }
}

function normalizeValues<Values extends FieldValues>(values: Values): Values {
  const entries = Object.entries(values).map(([name, value]) => {
    const isText = typeof value === 'string' && !/password/i.test(name);
    return [name, isText ? normalizeText(value) : value];
  });
  return Object.fromEntries(entries);
}

/** Validates a form against a generated schema, with messages in the user's language. */
export function createFormResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  const resolveValues = zodResolver(schema, { error: describeIssue });
  return (values, context, options) => resolveValues(normalizeValues(values), context, options);
}

/**
 * Shows a refusal under its field: the one in `fieldByErrorCode`, or those that a 422 names.
 * Returns false if it concerns no field of this form.
 */
export function applyFieldErrors<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  error: unknown,
  fieldByErrorCode: Partial<Record<ErrorCode, Path<Input>>> = {},
): boolean {
  const response = getErrorResponse(error);
  const refusedField = response && fieldByErrorCode[response.code];
  if (refusedField) {
    form.setError(refusedField, { message: getErrorMessage(error) }, { shouldFocus: true });
    return true;
  }
  const fieldErrors = (response?.fields ?? []).filter(({ field }) => field in form.getValues());
  for (const { field } of fieldErrors) {
    form.setError(
      field as Path<Input>,
      { message: t('validation.invalid') },
      { shouldFocus: true },
    );
  }
  return fieldErrors.length > 0;
}
