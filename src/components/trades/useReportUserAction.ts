import { useTranslation } from 'react-i18next';

import { useOpenReport } from '../../hooks/useOpenReport';
import type { UserSummary } from '../../services/api/generated';
import { formatUserName } from '../../utils/format';
import type { IconName } from '../Icon';

interface ReportAction {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** Returns the props of an IconButton or an ActionSheet row that reports `user`. */
export function useReportUserAction(user: UserSummary): ReportAction {
  const { t } = useTranslation();
  const openReport = useOpenReport();
  const name = formatUserName(user);
  return {
    icon: 'flag-outline',
    label: t('transactions.reportUser', { name }),
    onPress: () =>
      openReport({
        targetType: 'user',
        targetId: user.id,
        title: name,
        imageUrl: user.avatarUrl ?? undefined,
      }),
  };
}
