import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/theme';
import type { WorkStatus } from '../../services/api/generated';
import { StatusPill } from '../StatusPill';

const TONE_BY_STATUS: Record<WorkStatus, Tone> = {
  draft: 'neutral',
  active: 'success',
  reserved: 'warning',
  sold: 'primary',
  ended: 'neutral',
  withdrawn: 'neutral',
  hidden: 'error',
};

export function WorkStatusPill({ status }: { status: WorkStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusPill label={t(`workStatuses.${status}`)} tone={TONE_BY_STATUS[status]} />;
}
