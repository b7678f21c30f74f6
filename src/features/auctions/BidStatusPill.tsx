import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '../../components/StatusPill';
import type { Tone } from '../../constants/theme';
import type { BidStatus } from '../../services/api/generated';

const TONE_BY_STATUS: Record<BidStatus, Tone> = {
  leading: 'success',
  outbid: 'error',
  won: 'primary',
  lost: 'neutral',
};

export function BidStatusPill({ status }: { status: BidStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusPill label={t(`auctions.statuses.${status}`)} tone={TONE_BY_STATUS[status]} />;
}
