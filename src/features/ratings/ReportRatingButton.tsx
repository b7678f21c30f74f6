import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { spacing } from '../../constants/theme';
import { useOpenReport } from '../../hooks/useOpenReport';
import { useSessionState } from '../../hooks/useSession';
import type { RatingSummary, UserSummary } from '../../services/api/generated';
import { formatUserName, joinDetails } from '../../utils/format';

interface ReportRatingButtonProps {
  rating: RatingSummary;
  rater: UserSummary;
}

/** Renders nothing for the viewer's own rating, or for one whose rater is hidden or deleted. */
export function ReportRatingButton({
  rating,
  rater,
}: ReportRatingButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const openReport = useOpenReport();
  const { userId } = useSessionState();
  if (rater.id === userId || rater.displayName === null) {
    return null;
  }
  const title = joinDetails(t('common.starCount', { count: rating.stars }), rating.comment);
  return (
    <IconButton
      icon="flag-outline"
      size={18}
      color="onSurfaceVariant"
      label={t('ratings.report', { name: formatUserName(rater) })}
      onPress={() => openReport({ targetType: 'rating', targetId: rating.id, title })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginRight: -spacing.md } });
