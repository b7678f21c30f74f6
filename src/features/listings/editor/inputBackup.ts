/**
 * The system can end the app in the background, as Android often does while the camera is open.
 * The editor's unsaved values are therefore stored on the device until the app is active again.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from 'i18next';
import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import type { ListingFieldName, ListingForm, ListingValues } from './listingForm';
import { getListingBackupKey } from '../../../constants/storageKeys';
import { useSnackbar } from '../../../context/SnackbarContext';

/** Only the changed fields, so that a restore keeps the server's newer values of the others. */
export type InputBackup = Partial<ListingValues>;

export function deleteInputBackup(workId: string | undefined): Promise<void> {
  return AsyncStorage.removeItem(getListingBackupKey(workId));
}

export async function consumeInputBackup(workId: string | undefined): Promise<InputBackup | null> {
  const json = await AsyncStorage.getItem(getListingBackupKey(workId));
  await deleteInputBackup(workId);
  return json === null ? null : JSON.parse(json);
}

function getChangedValues(form: ListingForm): InputBackup {
  const { defaultValues } = form.formState;
  const changedEntries = Object.entries(form.getValues()).filter(
    ([name, value]) => value !== defaultValues?.[name as ListingFieldName],
  );
  return Object.fromEntries(changedEntries);
}

/** Restores `backup` into `form`, and stores a new one whenever the app leaves the foreground. */
export function useInputBackup(
  workId: string | undefined,
  form: ListingForm,
  backup: InputBackup | null,
): void {
  const showSnackbar = useSnackbar();

  const restoreBackup = useEffectEvent(() => {
    if (backup) {
      form.reset({ ...form.getValues(), ...backup }, { keepDefaultValues: true });
      showSnackbar(t('listings.editor.inputRestored'));
    }
  });

  const updateBackup = useEffectEvent((appState: AppStateStatus) => {
    if (appState === 'active') {
      void deleteInputBackup(workId);
    } else if (form.formState.isDirty) {
      void AsyncStorage.setItem(
        getListingBackupKey(workId),
        JSON.stringify(getChangedValues(form)),
      );
    }
  });

  useEffect(() => {
    restoreBackup();
    const subscription = AppState.addEventListener('change', updateBackup);
    return () => subscription.remove();
  }, []);
}
