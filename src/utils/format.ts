/** Formatters for the current language. A component that calls one also calls useTranslation. */
import { t } from 'i18next';

import type { UserSummary, WorkSummary } from '../services/api/generated';

export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatPrice(amount: number): string {
  return t('common.price', { amount: formatNumber(amount) });
}

/** Returns "60 × 45 cm", or null unless both width and height are known. */
export function formatDimensions({
  widthCm,
  heightCm,
  depthCm,
}: Pick<WorkSummary, 'widthCm' | 'heightCm' | 'depthCm'>): string | null {
  if (widthCm === null || heightCm === null) {
    return null;
  }
  return `${[widthCm, heightCm, depthCm].filter(Boolean).join(' × ')} cm`;
}

export function formatUserName(user: Pick<UserSummary, 'displayName' | 'isDeleted'>): string {
  return user.displayName ?? t(user.isDeleted ? 'common.deletedUser' : 'common.hiddenUser');
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | number | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
