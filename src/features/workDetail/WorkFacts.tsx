import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '../../components/Card';
import { FactList } from '../../components/FactList';
import type { WorkDetail } from '../../services/api/generated';
import { formatDimensions } from '../../utils/format';

export function WorkFacts({ work }: { work: WorkDetail }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      <FactList
        facts={[
          { label: t('workDetail.medium'), value: work.medium },
          { label: t('workDetail.size'), value: formatDimensions(work) },
          { label: t('workDetail.region'), value: work.region && t(`regions.${work.region}`) },
        ]}
      />
    </>
  );
}
