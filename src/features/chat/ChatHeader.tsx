import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { ActionSheet } from '../../components/layout/ActionSheet';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ListRowProps } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { useReportUserAction } from '../../components/trades/useReportUserAction';
import { spacing, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { UserSummary } from '../../services/api/generated';
import { formatUserName } from '../../utils/format';

interface ChatHeaderProps {
  counterparty: UserSummary;
  blockAction: ListRowProps;
}

export function ChatHeader({ counterparty, blockAction }: ChatHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reportAction = useReportUserAction(counterparty);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const name = formatUserName(counterparty);

  const openProfile = (): void => navigation.push('ArtistProfile', { artistId: counterparty.id });

  const menuButton = (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('common.moreOptions')}
      onPress={() => setIsMenuVisible(true)}
    />
  );
  return (
    <>
      <ScreenHeader actions={menuButton}>
        <Touchable role="link" aria-label={name} onPress={openProfile} style={styles.profileLink}>
          <Avatar user={counterparty} size={34} />
          <AppText variant="heading" role="heading" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
        </Touchable>
      </ScreenHeader>
      <ActionSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={name}
        actions={[
          { label: t('chat.viewProfile'), icon: 'person-outline', onPress: openProfile },
          { ...reportAction, label: t('chat.reportUser') },
          blockAction,
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  profileLink: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  name: { flexShrink: 1 },
});
