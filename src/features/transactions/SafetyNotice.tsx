import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';

export function SafetyNotice(): ReactElement {
  const { t } = useTranslation();
  return <Notice icon="shield-checkmark-outline" message={t('transactions.safetyNotice')} />;
}
