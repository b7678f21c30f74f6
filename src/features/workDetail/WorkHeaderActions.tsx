import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isWorkPublic } from './visibility';
import { IconButton } from '../../components/IconButton';
import { SaveButton } from '../../components/works/SaveButton';
import { useOpenReport } from '../../hooks/useOpenReport';
import type { WorkDetail } from '../../services/api/generated';

interface WorkHeaderActionsProps {
  work: WorkDetail;
  onShare(work: WorkDetail): void;
}

export function WorkHeaderActions({ work, onShare }: WorkHeaderActionsProps): ReactElement {
  const { t } = useTranslation();
  const openReport = useOpenReport();

  function reportWork(): void {
    openReport({
      targetType: 'work',
      targetId: work.id,
      title: work.title,
      imageUrl: work.cover?.thumbnailUrl,
    });
  }

  return (
    <>
      {!work.isOwnWork && <SaveButton work={work} />}
      {isWorkPublic(work) && (
        <IconButton icon="share-outline" label={t('common.share')} onPress={() => onShare(work)} />
      )}
      {work.allowedActions.includes('report') && (
        <IconButton icon="flag-outline" label={t('common.report')} onPress={reportWork} />
      )}
    </>
  );
}
