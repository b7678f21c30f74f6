import { isAxiosError } from 'axios';
import { t } from 'i18next';

import type { ErrorCode, ErrorResponse } from './generated';
import { zErrorResponse } from './generated/zod.gen';

/** Returns the server's error body, or undefined for a network failure or any other error. */
export function getErrorResponse(error: unknown): ErrorResponse | undefined {
  return isAxiosError(error) ? zErrorResponse.safeParse(error.response?.data).data : undefined;
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return getErrorResponse(error)?.code;
}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && error.response === undefined;
}

/** True if the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return isNetworkError(error) || (getErrorStatus(error) ?? 0) >= 500;
}

/** Returns text for the user, in the current language. */
export function getErrorMessage(error: unknown): string {
  if (isNetworkError(error)) {
    return t('errors.network');
  }
  return t(`errors.${getErrorCode(error) ?? 'internalError'}`);
}
