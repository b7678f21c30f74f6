import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useSession';
import { getAppConfigOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { Notice } from '../Notice';

interface SafetyNoticeProps {
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** `guardianConsent` stays true after a user has outgrown it, so the birth year is checked too. */
function useIsConsentedMinor(): boolean {
  const user = useCurrentUser();
  const hasConsent = user?.guardianConsent === true;
  const { data: config } = useQuery({ ...getAppConfigOptions(), enabled: hasConsent });
  return hasConsent && (user.birthYear ?? 0) >= (config?.earliestMinorBirthYear ?? 0);
}

/** Shows `message`, followed by extra advice if the viewer is a minor. */
export function SafetyNotice({ message, style }: SafetyNoticeProps): ReactElement {
  const { t } = useTranslation();
  const isMinor = useIsConsentedMinor();
  return (
    <View style={[styles.notices, style]}>
      <Notice icon="shield-checkmark-outline" message={message} />
      {isMinor && (
        <Notice icon="people-outline" tone="warning" message={t('transactions.minorNotice')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: spacing.sm } });
