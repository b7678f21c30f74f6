import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { QueryView } from '../components/states/QueryView';
import { StateView } from '../components/states/StateView';
import { canPreviewOnWall } from '../features/wallPreview/wallGeometry';
import { WallPreview, WallPreviewSkeleton } from '../features/wallPreview/WallPreview';
import { useScreenQuery } from '../hooks/useScreenQuery';
import type { ScreenProps } from '../navigation/types';
import { getWorkOptions } from '../services/api/generated/@tanstack/react-query.gen';

export function WallPreviewScreen({ route, navigation }: ScreenProps<'WallPreview'>): ReactElement {
  const { t } = useTranslation();
  const { workId } = route.params;
  const workQuery = useScreenQuery(getWorkOptions({ path: { id: workId } }));
  const unavailableState = (
    <StateView
      icon="scan-outline"
      title={t('wallPreview.unavailableTitle')}
      message={t('wallPreview.unavailableMessage')}
      action={{
        label: t('wallPreview.viewWork'),
        onPress: () => navigation.popTo('WorkDetail', { workId }),
      }}
    />
  );
  return (
    <Screen header={<ScreenHeader variant="modal" title={t('wallPreview.title')} />}>
      <QueryView
        query={workQuery}
        skeleton={<WallPreviewSkeleton />}
        errorTitle={t('workDetail.errorTitle')}
        notFoundTitle={t('workDetail.notFoundTitle')}
      >
        {(work) => (canPreviewOnWall(work) ? <WallPreview work={work} /> : unavailableState)}
      </QueryView>
    </Screen>
  );
}
