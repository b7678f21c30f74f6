import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  areStepFieldsValid,
  EDITOR_STEPS,
  type EditorStep,
  findFirstStep,
  getFieldsToValidate,
  type SaveMode,
} from './editorSteps';
import { useInputBackup } from './inputBackup';
import { createListingValues, createWorkBody, type ListingForm } from './listingForm';
import type { EditorSource } from './useEditorSource';
import { type StepNavigation, useEditorStep } from './useEditorStep';
import { useListingForm } from './useListingForm';
import { useSaveListing } from './useSaveListing';
import { type PhotoUploads, usePhotoUploads } from '../../../components/photos/usePhotoUploads';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useUnsavedInputGuard } from '../../../hooks/useUnsavedInputGuard';
import { getErrorResponse } from '../../../services/api/errors';
import { applyFieldErrors } from '../../../utils/forms';

const MAXIMUM_PHOTO_COUNT = 10;

export interface ListingEditorState extends StepNavigation {
  form: ListingForm;
  uploads: PhotoUploads;
  isPublished: boolean;
  hasPhotoError: boolean;
  /** The mode of the save that is in progress. */
  pendingMode: SaveMode | undefined;
  isStepFilled(step: EditorStep): boolean;
  /** Opens `step` if the current one is valid. */
  continueToStep(step: EditorStep): Promise<void>;
  /** Saves, or opens the first step that has an error. */
  submitListing(mode: SaveMode): Promise<void>;
}

export function useListingEditor({ work, userRegion, backup }: EditorSource): ListingEditorState {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const steps = useEditorStep();
  const form = useListingForm(createListingValues(work, userRegion));
  useInputBackup(work?.id, form, backup);
  const uploads = usePhotoUploads({
    purpose: 'work',
    maximumCount: MAXIMUM_PHOTO_COUNT,
    initialImages: work?.images,
  });
  const [isPhotoRequired, setIsPhotoRequired] = useState(false);
  const allowLeaving = useUnsavedInputGuard(form.formState.isDirty || uploads.isDirty);
  const save = useSaveListing(work, { allowLeaving, handleError: showFieldErrors });
  const hasPhoto = uploads.photos.length > 0 || uploads.picker.isPreparing;

  function showFieldErrors(error: unknown): boolean {
    if (!applyFieldErrors(form, error)) {
      return false;
    }
    const fieldErrors = getErrorResponse(error)?.fields ?? [];
    steps.setStep(findFirstStep(fieldErrors.map(({ field }) => field)));
    return true;
  }

  function isStepFilled(step: EditorStep): boolean {
    return step === 'photos' ? hasPhoto : areStepFieldsValid(step, form.getValues());
  }

  async function validateStep(step: EditorStep, mode: SaveMode): Promise<boolean> {
    if (step === 'photos') {
      setIsPhotoRequired(mode === 'complete');
      return hasPhoto || mode === 'draft';
    }
    const fieldNames = getFieldsToValidate(step, form.getValues(), mode);
    return (
      fieldNames.length === 0 || form.trigger(fieldNames, { shouldFocus: step === steps.step })
    );
  }

  async function continueToStep(step: EditorStep): Promise<void> {
    if (await validateStep(steps.step, 'complete')) {
      steps.setStep(step);
    }
  }

  async function submitListing(mode: SaveMode): Promise<void> {
    form.clearErrors();
    for (const step of EDITOR_STEPS) {
      if (!(await validateStep(step, mode))) {
        steps.setStep(step);
        return;
      }
    }
    if (uploads.status === 'failed') {
      steps.setStep('photos');
      showSnackbar(t('photos.resolveFailedUploads'));
    } else if (uploads.status === 'uploading') {
      showSnackbar(t('photos.waitForUploads'));
    } else {
      save.mutate({ body: createWorkBody(form.getValues(), uploads.paths), mode });
    }
  }

  return {
    ...steps,
    form,
    uploads,
    isPublished: work?.status === 'active',
    hasPhotoError: isPhotoRequired && !hasPhoto,
    pendingMode: save.isPending ? save.variables.mode : undefined,
    isStepFilled,
    continueToStep,
    submitListing,
  };
}
