import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type AvatarChange, AvatarEditor } from './AvatarEditor';
import { focusOnSubmit } from '../../components/forms/focusOnSubmit';
import { FormSelectField, FormTextField } from '../../components/forms/FormFields';
import { FormLayout } from '../../components/forms/FormLayout';
import { getRegionOptions } from '../../components/forms/options';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { usePhotoPicker } from '../../components/photos/usePhotoPicker';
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

export function ProfileForm({ user }: { user: CurrentUser }): ReactElement {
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

  return (
    <FormLayout
      footer={
        <SubmitBar
          label={t('common.save')}
          isLoading={isPending}
          isDisabled={picker.isPreparing}
          onPress={submitForm}
        />
      }
    >
      <AvatarEditor
        user={user}
        value={avatar}
        picker={picker}
        onRemove={() => setAvatar('removed')}
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('myPage.profile.displayName')}
        hint={t('myPage.profile.displayNameHint')}
        characterLimit={formSchema.shape.displayName.maxLength}
        textContentType="nickname"
        {...focusOnSubmit(form, 'bio')}
      />
      <FormTextField
        control={form.control}
        name="bio"
        label={t('myPage.profile.bio')}
        placeholder={t('myPage.profile.bioPlaceholder')}
        characterLimit={formSchema.shape.bio.maxLength}
        multiline
      />
      <FormSelectField
        control={form.control}
        name="region"
        label={t('myPage.profile.region')}
        placeholder={t('myPage.profile.regionPlaceholder')}
        options={getRegionOptions()}
      />
      <Controller
        control={form.control}
        name="isArtist"
        render={({ field }) => (
          <SwitchRow
            label={t('myPage.profile.artist')}
            description={t('myPage.profile.artistDescription')}
            value={Boolean(field.value)}
            onChange={field.onChange}
          />
        )}
      />
    </FormLayout>
  );
}
