import dayjs from 'dayjs';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { type PhotoUploads, usePhotoUploads } from '../../components/photos/usePhotoUploads';
import { useSnackbar } from '../../context/SnackbarContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useClientId } from '../../hooks/useClientId';
import { usePushPermission } from '../../hooks/usePushPermission';
import { useUnsavedInputGuard } from '../../hooks/useUnsavedInputGuard';
import { createCommissionMutation } from '../../services/api/generated/@tanstack/react-query.gen';
import { zCommissionInput } from '../../services/api/generated/zod.gen';
import { getServerTime } from '../../services/api/serverClock';
import { applyFieldErrors, createFormResolver } from '../../utils/forms';

export const ISO_DATE_FORMAT = 'YYYY-MM-DD';
const MAXIMUM_IMAGE_COUNT = 5;
const DEFAULT_DEADLINE_DAYS = 30;

const formSchema = zCommissionInput.omit({ artistId: true, refImagePaths: true, clientId: true });
type FormValues = z.infer<typeof formSchema>;

export type CommissionFormControl = Control<FormValues, unknown, FormValues>;

interface CommissionFormState {
  form: UseFormReturn<FormValues, unknown, FormValues>;
  uploads: PhotoUploads;
  isSubmitting: boolean;
  submitForm(): void;
}

export function useCommissionForm(artistId: string): CommissionFormState {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const { promptForPushOnce } = usePushPermission();
  const { addClientId } = useClientId();
  const uploads = usePhotoUploads({ purpose: 'commission', maximumCount: MAXIMUM_IMAGE_COUNT });
  const form = useForm({
    resolver: createFormResolver(formSchema),
    defaultValues: {
      subjectType: 'person',
      description: '',
      sizeNote: '',
      budget: undefined,
      deadline: dayjs(getServerTime()).add(DEFAULT_DEADLINE_DAYS, 'day').format(ISO_DATE_FORMAT),
    },
  });
  const allowLeaving = useUnsavedInputGuard(form.formState.isDirty || uploads.photos.length > 0);
  const creation = useApiMutation({
    ...createCommissionMutation(),
    successMessage: t('commissions.form.success'),
    handleError: (error) => applyFieldErrors(form, error),
    onSuccess({ id }) {
      allowLeaving();
      navigation.replace('CommissionDetail', { commissionId: id });
      promptForPushOnce();
    },
  });

  function sendCommission(values: FormValues): void {
    if (uploads.status === 'uploaded') {
      creation.mutate({ body: addClientId({ ...values, artistId, refImagePaths: uploads.paths }) });
    } else {
      const hasFailed = uploads.status === 'failed';
      showSnackbar(t(hasFailed ? 'photos.resolveFailedUploads' : 'photos.waitForUploads'));
    }
  }

  return {
    form,
    uploads,
    isSubmitting: creation.isPending,
    submitForm: form.handleSubmit(sendCommission),
  };
}
