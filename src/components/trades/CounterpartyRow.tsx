import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import type { PartyRole, UserSummary } from '../../services/api/generated';
import { formatUserName } from '../../utils/format';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { RatingLine } from '../Stars';
import { Touchable } from '../Touchable';

export interface TradeParties {
  /** The viewer's role. */
  role: PartyRole;
  counterparty: UserSummary;
}

export function CounterpartyRow({ role, counterparty }: TradeParties): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireAccount = useRequireAccount();
  const isLargeText = useIsLargeText();
  const roleLabel = t(`transactions.roles.${role === 'buyer' ? 'seller' : 'buyer'}`);
  const openChat = (): void => navigation.navigate('Chat', { userId: counterparty.id });
  const identity = (
    <>
      <Avatar user={counterparty} size={40} />
      <View style={styles.name}>
        <AppText weight="semiBold">{formatUserName(counterparty)}</AppText>
        <RatingLine user={counterparty} detail={roleLabel} />
      </View>
    </>
  );

  if (counterparty.displayName === null) {
    return <View style={styles.row}>{identity}</View>;
  }
  return (
    <View style={styles.row}>
      <Touchable
        role="link"
        onPress={() => navigation.push('ArtistProfile', { artistId: counterparty.id })}
        style={[styles.profileLink, isLargeText && styles.fullWidthLink]}
      >
        {identity}
      </Touchable>
      <Button
        variant="tinted"
        size="small"
        icon="chatbubble-outline"
        label={t('common.message')}
        onPress={() => requireAccount({ action: 'message' }, openChat)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  profileLink: {
    flexGrow: 1,
    flexBasis: 130,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  fullWidthLink: { flexBasis: '100%' },
  name: { flex: 1 },
});
