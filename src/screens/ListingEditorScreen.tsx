import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthGuard } from '../components/states/AuthGuard';
import { QueryFallback } from '../components/states/QueryView';
import { EditorFrame } from '../features/listings/editor/EditorFrame';
import { EditorSkeleton, NotEditableState } from '../features/listings/editor/EditorStates';
import { ListingEditor } from '../features/listings/editor/ListingEditor';
import { useEditorSource } from '../features/listings/editor/useEditorSource';
import type { ScreenProps } from '../navigation/types';

export function ListingEditorScreen({ route }: ScreenProps<'ListingEditor'>): ReactElement {
  const { t } = useTranslation();
  const workId = route.params?.workId;
  const source = useEditorSource(workId);
  const work = source.data?.work;
  if (source.data && (!work || work.allowedActions.includes('edit'))) {
    return <ListingEditor source={source.data} />;
  }
  return (
    <EditorFrame isNewWork={!workId}>
      <AuthGuard icon="color-palette-outline" title={t('listings.editor.guestTitle')}>
        {work ? (
          <NotEditableState workId={work.id} />
        ) : (
          <QueryFallback
            query={source}
            skeleton={<EditorSkeleton />}
            errorTitle={t('workDetail.errorTitle')}
            notFoundTitle={t('workDetail.notFoundTitle')}
          />
        )}
      </AuthGuard>
    </EditorFrame>
  );
}
