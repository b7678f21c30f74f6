import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isWorkPublic } from './visibility';
import { WorkSection } from '../../components/works/WorkSection';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import type { WorkDetail } from '../../services/api/generated';
import {
  listArtistWorksOptions,
  listRelatedWorksOptions,
} from '../../services/api/generated/@tanstack/react-query.gen';

export function WorkRecommendations({ work }: { work: WorkDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const artistWorks = useScreenQuery(listArtistWorksOptions({ path: { id: work.sellerId } }));
  const relatedWorks = useScreenQuery({
    ...listRelatedWorksOptions({ path: { id: work.id } }),
    enabled: isWorkPublic(work),
  });
  return (
    <>
      <WorkSection
        title={t('workDetail.moreByArtist')}
        subtitle="medium"
        works={artistWorks.data?.items.filter(({ id }) => id !== work.id)}
        onActionPress={() => navigation.push('ArtistProfile', { artistId: work.sellerId })}
      />
      <WorkSection title={t('workDetail.relatedWorks')} works={relatedWorks.data?.items} />
    </>
  );
}
