import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useSession';
import type { CurrentUser } from '../../services/api/generated';

const NOTICE_BY_RESTRICTION = {
  hidden: { textKey: 'consent.notices.hidden', icon: 'eye-off-outline', route: 'Help' },
  missingConsent: {
    textKey: 'consent.notices.missing',
    icon: 'people-outline',
    route: 'GuardianConsent',
  },
  withdrawnConsent: {
    textKey: 'consent.withdrawn',
    icon: 'people-outline',
    route: 'GuardianConsent',
  },
} as const;

function getRestriction(user: CurrentUser | undefined): keyof typeof NOTICE_BY_RESTRICTION | null {
  if (user?.status === 'hidden') {
    return 'hidden';
  }
  if (user?.isBrowseOnly) {
    return user.consentWithdrawnAt ? 'withdrawnConsent' : 'missingConsent';
  }
  return null;
}

/** Explains why a hidden or browse-only account cannot act, and opens the next step. */
export function AccountStatusNotice(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const restriction = getRestriction(useCurrentUser());
  if (!restriction) {
    return null;
  }
  const { textKey, icon, route } = NOTICE_BY_RESTRICTION[restriction];
  return (
    <Touchable role="link" onPress={() => navigation.navigate(route)} style={styles.notice}>
      <Icon name={icon} color="warning" />
      <View style={styles.text}>
        <AppText weight="semiBold">{t(`${textKey}.title`)}</AppText>
        <AppText variant="secondary">{t(`${textKey}.message`)}</AppText>
      </View>
      <Icon name="chevron-forward" size={16} color="warning" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.warningTint,
  },
  text: { flex: 1, gap: 2 },
}));
