import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsExtended } from './useAuctionFeedback';
import { AppText } from '../../components/AppText';
import { spacing } from '../../constants/theme';
import { useCountdown } from '../../hooks/useCountdown';
import { formatDate } from '../../utils/formatTime';

interface TimingNoteProps {
  endsAt: string;
  isActive: boolean;
}

/** The end time and, while time remains, the anti-sniping rule or the latest extension. */
export function TimingNote({ endsAt, isActive }: TimingNoteProps): ReactElement | null {
  const { t } = useTranslation();
  const isExtended = useIsExtended(endsAt);
  const isExpired = useCountdown(endsAt, (seconds) => seconds === 0);
  // A withdrawn or hidden auction stopped before its `endsAt`.
  if (!isActive && !isExpired) {
    return null;
  }
  const time = formatDate(endsAt, 'dateTime');
  return (
    <View style={styles.note}>
      <AppText variant="secondary" color="onSurfaceVariant">
        {t(isExpired ? 'auctions.endedAt' : 'auctions.endsAt', { time })}
      </AppText>
      {!isExpired && (
        <AppText
          variant="secondary"
          weight={isExtended ? 'semiBold' : 'regular'}
          color={isExtended ? 'price' : 'onSurfaceVariant'}
        >
          {t(isExtended ? 'auctions.extended' : 'auctions.extensionRule')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ note: { gap: spacing.xs } });
