import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportList } from './ReportList';
import { StateView } from '../../components/states/StateView';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { CurrentUser, ReportListType } from '../../services/api/generated';
import { zReportListType } from '../../services/api/generated/zod.gen';

export function ReportTabs({ user }: { user: CurrentUser }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [list, setList] = useState<ReportListType>('queue');
  if (user.role !== 'moderator') {
    return (
      <StateView
        icon="lock-closed-outline"
        title={t('moderation.admin.moderatorsOnlyTitle')}
        message={t('moderation.admin.moderatorsOnlyMessage')}
        action={{
          label: t('moderation.admin.readRules'),
          onPress: () => navigation.replace('Help'),
        }}
      />
    );
  }
  const options = zReportListType.options.map((value) => ({
    value,
    label: t(`moderation.admin.lists.${value}`),
  }));
  return (
    <>
      <UnderlineTabs<ReportListType> options={options} value={list} onChange={setList} />
      <ReportList key={list} list={list} />
    </>
  );
}
