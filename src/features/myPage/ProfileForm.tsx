import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AvatarEditor } from './AvatarEditor';
import { BIO_LIMIT, useProfileForm } from './useProfileForm';
import { focusOnSubmit } from '../../components/forms/focusOnSubmit';
import { FormTextField } from '../../components/forms/FormFields';
import { FormLayout } from '../../components/forms/FormLayout';
import { DisplayNameField, ProfileRegionField } from '../../components/forms/ProfileFields';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { type CurrentUser } from '../../services/api/generated';

export function ProfileForm({ user }: { user: CurrentUser }): ReactElement {
  const { t } = useTranslation();
  const { form, avatar, picker, isSubmitting, removeAvatar, submitForm } = useProfileForm(user);

  return (
    <FormLayout
      footer={
        <SubmitBar
          label={t('common.save')}
          isLoading={isSubmitting}
          isDisabled={picker.isPreparing}
          onPress={submitForm}
        />
      }
    >
      <AvatarEditor user={user} value={avatar} picker={picker} onRemove={removeAvatar} />
      <DisplayNameField control={form.control} name="displayName" {...focusOnSubmit(form, 'bio')} />
      <FormTextField
        control={form.control}
        name="bio"
        label={t('myPage.profile.bio')}
        placeholder={t('myPage.profile.bioPlaceholder')}
        characterLimit={BIO_LIMIT}
        multiline
      />
      <ProfileRegionField control={form.control} name="region" />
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
