import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Thumbnail } from '../../components/RemoteImage';
import { Touchable } from '../../components/Touchable';
import { getTransactionSubject } from '../../components/trades/tradeSubject';
import { TransactionStatePill } from '../../components/trades/TransactionStatePill';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { getOpenTransactionOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { formatPrice } from '../../utils/format';

/** The viewer's open transaction with `userId`, if there is one. */
export function PinnedTransaction({ userId }: { userId: string }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { data } = useScreenQuery(getOpenTransactionOptions({ path: { id: userId } }));
  if (!data?.transaction) {
    return null;
  }
  const { transaction } = data;
  const subject = getTransactionSubject(transaction);
  return (
    <Touchable
      role="link"
      accessibilityHint={t('transactions.view')}
      onPress={() => navigation.push('TransactionDetail', { transactionId: transaction.id })}
      style={styles.row}
    >
      <Thumbnail image={subject.image} fallbackIcon={subject.icon} size={44} />
      <View style={styles.text}>
        <AppText variant="secondary" weight="semiBold" numberOfLines={1}>
          {subject.title}
        </AppText>
        <AppText variant="secondary" weight="bold" color="price">
          {formatPrice(subject.amount)}
        </AppText>
      </View>
      <TransactionStatePill state={transaction.state} />
      <Icon name="chevron-forward" size={16} color="onSurfaceVariant" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, gap: 2 },
}));
