import type { UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { SaveMode } from './editorSteps';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePushPermission } from '../../../hooks/usePushPermission';
import {
  createWork,
  publishWork,
  updateWork,
  type WorkCreate,
  type WorkDetail,
} from '../../../services/api/generated';

interface SaveRequest {
  body: WorkCreate;
  mode: SaveMode;
}

/** Saves the work, publishes it if it is a complete draft, and closes the editor. */
export function useSaveListing(
  initialWork: WorkDetail | undefined,
  allowLeaving: () => void,
): UseMutationResult<WorkDetail, unknown, SaveRequest> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const { promptForPushOnce } = usePushPermission();
  // Kept across attempts, so that a retry after a failed publish creates no second draft.
  const workId = useRef(initialWork?.id);

  async function saveListing({ body, mode }: SaveRequest): Promise<WorkDetail> {
    const { data: work } = workId.current
      ? await updateWork({ path: { id: workId.current }, body })
      : await createWork({ body });
    workId.current = work.id;
    const shouldPublish = mode === 'complete' && work.allowedActions.includes('publish');
    return shouldPublish ? (await publishWork({ path: { id: work.id } })).data : work;
  }

  function showWork({ id }: WorkDetail): void {
    const { params } = navigation.getState().routes.at(-2) ?? {};
    if (params && 'workId' in params && params.workId === id) {
      navigation.goBack();
    } else {
      navigation.replace('WorkDetail', { workId: id });
    }
  }

  return useApiMutation({
    mutationFn: saveListing,
    onSuccess(work) {
      allowLeaving();
      if (work.status === 'draft') {
        showSnackbar(t('listings.editor.draftSaved'));
        navigation.popTo('MyListings', { tab: 'draft' });
      } else if (initialWork?.status === 'active') {
        showSnackbar(t('listings.editor.changesSaved'));
        showWork(work);
      } else {
        showSnackbar(t('listings.editor.published'));
        showWork(work);
        promptForPushOnce();
      }
    },
  });
}
