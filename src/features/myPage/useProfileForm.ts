import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import type { AvatarChange } from './AvatarEditor';
import { type PhotoPicker, usePhotoPicker } from '../../components/photos/usePhotoPicker';
import { useDevice } from '../../context/ServicesContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUnsavedInputGuard } from '../../hooks/useUnsavedInputGuard';
import { type CurrentUser, type ProfileUpdate, updateProfile } from '../../services/api/generated';
import { zProfileUpdate, zRegion } from '../../services/api/generated/zod.gen';
import { uploadImage } from '../../services/api/uploadImage';
import type { FileAccess } from '../../services/device/types';
import { applyFieldErrors, createFormResolver } from '../../utils/forms';

// The API lets each field be omitted or null; the form requires these.
const formSchema = zProfileUpdate.extend({
  displayName: zProfileUpdate.shape.displayName.unwrap().unwrap(),
  bio: zProfileUpdate.shape.bio.unwrap().unwrap(),
  region: zRegion,
});

export const BIO_LIMIT = formSchema.shape.bio.maxLength;

type FormValues = z.infer<typeof formSchema>;

interface ProfileFormState {
  form: UseFormReturn<FormValues, unknown, FormValues>;
  avatar: AvatarChange;
  picker: PhotoPicker;
  isSubmitting: boolean;
  removeAvatar(): void;
  submitForm(): void;
}

async function prepareAvatarUpdate(
  files: FileAccess,
  avatar: AvatarChange,
): Promise<ProfileUpdate> {
  if (avatar === 'unchanged') {
    return {};
  }
  if (avatar === 'removed') {
    return { avatarPath: null };
  }
  return { avatarPath: (await uploadImage(files, avatar.uri, 'avatar')).path };
}

export function useProfileForm(user: CurrentUser): ProfileFormState {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { files } = useDevice();
  const { displayName, bio, region, isArtist } = user;
  const form = useForm({
    resolver: createFormResolver(formSchema),
    values: { displayName, bio, region, isArtist },
    // A refetch updates the untouched fields, so that saving does not restore cached values.
    resetOptions: { keepDirtyValues: true },
  });
  const [avatar, setAvatar] = useState<AvatarChange>('unchanged');
  const picker = usePhotoPicker({
    purpose: 'avatar',
    onPick: ([photo]) => photo && setAvatar(photo),
  });
  const hasEditedFields = Object.keys(form.formState.dirtyFields).length > 0;
  const allowLeaving = useUnsavedInputGuard(hasEditedFields || avatar !== 'unchanged');
  const { mutate, isPending } = useApiMutation({
    mutationFn: async (fields: ProfileUpdate) =>
      updateProfile({ body: { ...fields, ...(await prepareAvatarUpdate(files, avatar)) } }),
    successMessage: t('myPage.profile.success'),
    handleError: (error) => applyFieldErrors(form, error),
    onSuccess: allowLeaving,
  });
  const submitForm = form.handleSubmit((fields) =>
    mutate(fields, { onSuccess: navigation.goBack }),
  );

  return {
    form,
    avatar,
    picker,
    isSubmitting: isPending,
    removeAvatar: () => setAvatar('removed'),
    submitForm,
  };
}
