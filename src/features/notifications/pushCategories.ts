import { t } from 'i18next';

import { zNotificationSettings } from '../../services/api/generated/zod.gen';

export const PUSH_CATEGORIES = zNotificationSettings.keyof().options;

/** One Android channel per setting, and one for moderation decisions, which have no setting. */
export function getChannelNames(): Record<string, string> {
  const entries = PUSH_CATEGORIES.map((category) => [
    category,
    t(`notifications.categories.${category}.label`),
  ]);
  return { ...Object.fromEntries(entries), account: t('notifications.accountChannel') };
}
