import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';

interface EditorFrameProps extends PropsWithChildren {
  isNewWork: boolean;
  actions?: ReactNode;
}

export function EditorFrame({ isNewWork, actions, children }: EditorFrameProps): ReactElement {
  const { t } = useTranslation();
  const title = t(isNewWork ? 'listings.sellWork' : 'listings.editor.editTitle');
  return (
    <Screen
      background="surface"
      offlineMessage={t('listings.editor.offline')}
      header={<ScreenHeader variant="modal" title={title} actions={actions} />}
    >
      {children}
    </Screen>
  );
}
