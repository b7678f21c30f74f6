import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenExplore } from './useOpenExplore';
import { WorkSection } from '../../components/works/WorkSection';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { listWorksOptions } from '../../services/api/generated/@tanstack/react-query.gen';

const ENDING_AUCTIONS = { saleType: 'auction', sort: 'endingSoon' } as const;
// Cards have no subscription, so offers, extensions and closes reach them by polling.
const REFETCH_INTERVAL_MS = 30_000;

export function EndingAuctionsSection(): ReactElement {
  const { t } = useTranslation();
  const openExplore = useOpenExplore();
  const { data, isLoading } = useScreenQuery({
    ...listWorksOptions({ query: ENDING_AUCTIONS }),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  return (
    <WorkSection
      title={t('home.endingAuctions')}
      works={data?.items}
      isLoading={isLoading}
      onActionPress={() => openExplore({ ...ENDING_AUCTIONS })}
    />
  );
}
