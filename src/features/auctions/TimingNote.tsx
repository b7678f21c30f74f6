import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsExtended } from './useAuctionFeedback';
import { AppText } from '../../components/AppText';
import { useCountdown } from '../../hooks/useCountdown';
import { formatDate } from '../../utils/formatTime';

interface TimingNoteProps {
  endsAt: string;
  isActive: boolean;
}

/** The anti-sniping rule or the latest extension while time remains, and then the end time. */
export function TimingNote({ endsAt, isActive }: TimingNoteProps): ReactElement | null {
  const { t } = useTranslation();
  const isExtended = useIsExtended(endsAt);
  const isExpired = useCountdown(endsAt, (seconds) => seconds === 0);
  // A withdrawn or hidden auction stopped before its `endsAt`.
  if (!isActive && !isExpired) {
    return null;
  }
  if (isExtended && !isExpired) {
    return (
      <AppText variant="secondary" weight="semiBold" color="price">
        {t('auctions.extended')}
      </AppText>
    );
  }
  return (
    <AppText variant="secondary" color="onSurfaceVariant">
      {isExpired
        ? t('auctions.endedAt', { time: formatDate(endsAt, 'dateTime') })
        : t('auctions.extensionRule')}
    </AppText>
  );
}
