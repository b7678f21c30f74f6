import type { UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SaveMode } from './editorSteps';
import { deleteInputBackup } from './inputBackup';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePushPermission } from '../../../hooks/usePushPermission';
import {
  createWork,
  getWork,
  publishWork,
  updateWork,
  type WorkCreate,
  type WorkDetail,
} from '../../../services/api/generated';

interface SaveRequest {
  body: WorkCreate;
  mode: SaveMode;
}

interface SaveOptions {
  allowLeaving(): void;
  /** Returns true if it showed the error under a field. */
  handleError(error: unknown): boolean;
}

/** Saves the work, publishes it if it is a complete draft, and closes the editor. */
export function useSaveListing(
  initialWork: WorkDetail | undefined,
  { allowLeaving, handleError }: SaveOptions,
): UseMutationResult<WorkDetail, unknown, SaveRequest> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const { promptForPushOnce } = usePushPermission();
  // Kept across attempts, so that a retry creates no second draft.
  const [clientId] = useState(randomUUID);
  const workId = useRef(initialWork?.id);
  const hasAttemptedPublish = useRef(false);

  async function saveListing({ body, mode }: SaveRequest): Promise<WorkDetail> {
    if (workId.current && hasAttemptedPublish.current) {
      // The previous attempt may have lost only its response, and a running auction refuses PATCH.
      const { data: storedWork } = await getWork({ path: { id: workId.current } });
      if (storedWork.status === 'active' && !storedWork.allowedActions.includes('edit')) {
        return storedWork;
      }
    }
    const { data: work } = workId.current
      ? await updateWork({ path: { id: workId.current }, body })
      : await createWork({ body: { ...body, clientId } });
    workId.current = work.id;
    if (mode === 'draft' || !work.allowedActions.includes('publish')) {
      return work;
    }
    hasAttemptedPublish.current = true;
    return (await publishWork({ path: { id: work.id } })).data;
  }

  function closeEditor({ id, status }: WorkDetail): void {
    const { params } = navigation.getState().routes.at(-2) ?? {};
    allowLeaving();
    if (status === 'draft') {
      navigation.popTo('MyListings', { tab: 'draft' });
    } else if (params && 'workId' in params && params.workId === id) {
      navigation.goBack();
    } else {
      navigation.replace('WorkDetail', { workId: id });
    }
  }

  return useApiMutation({
    mutationFn: saveListing,
    handleError,
    onSuccess(work) {
      // A backup exists if the request finished while the app was in the background.
      void deleteInputBackup(initialWork?.id);
      // If the user left during the request, these actions would remove another screen.
      if (navigation.isFocused()) {
        closeEditor(work);
      }
      if (work.status === 'draft') {
        showSnackbar(t('listings.editor.draftSaved'));
      } else if (initialWork?.status === 'active') {
        showSnackbar(t('listings.editor.changesSaved'));
      } else {
        showSnackbar(t('listings.editor.published'));
        promptForPushOnce();
      }
    },
  });
}
