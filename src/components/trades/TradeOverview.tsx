import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CounterpartyRow, type TradeParties } from './CounterpartyRow';
import type { TradeSubject } from './tradeSubject';
import { spacing } from '../../constants/theme';
import { formatPrice } from '../../utils/format';
import { AppText } from '../AppText';
import { Card, Divider } from '../Card';
import { Icon } from '../Icon';
import { Thumbnail } from '../RemoteImage';
import { Touchable } from '../Touchable';

interface TradeOverviewProps {
  subject: TradeSubject;
  statePill: ReactElement;
  parties: TradeParties;
  onSubjectPress?(): void;
}

/** The first card of a transaction's or a commission's detail screen. */
export function TradeOverview({
  subject,
  statePill,
  parties,
  onSubjectPress,
}: TradeOverviewProps): ReactElement {
  const summary = (
    <View style={styles.summary}>
      <Thumbnail image={subject.image} fallbackIcon={subject.icon} size={84} />
      <View style={styles.text}>
        <View style={styles.stateRow}>
          {statePill}
          {onSubjectPress && <Icon name="chevron-forward" size={16} color="onSurfaceVariant" />}
        </View>
        <AppText weight="semiBold" numberOfLines={3}>
          {subject.title}
        </AppText>
        <AppText variant="title" color="price" style={styles.amount}>
          {formatPrice(subject.amount)}
        </AppText>
      </View>
    </View>
  );
  return (
    <Card>
      {onSubjectPress ? (
        <Touchable role="link" onPress={onSubjectPress}>
          {summary}
        </Touchable>
      ) : (
        summary
      )}
      <Divider />
      <CounterpartyRow role={parties.role} counterparty={parties.counterparty} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  text: { flex: 1, gap: spacing.xs },
  stateRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  amount: { fontSize: 21, lineHeight: 26 },
});
