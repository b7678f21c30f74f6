import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeadlineField } from './DeadlineField';
import { useCommissionForm } from './useCommissionForm';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/forms/Field';
import { focusOnSubmit } from '../../components/forms/focusOnSubmit';
import { FormMoneyField, FormTextField } from '../../components/forms/FormFields';
import { FormLayout } from '../../components/forms/FormLayout';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { ButtonRow } from '../../components/layout/BottomBar';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { spacing } from '../../constants/theme';
import type { ArtistProfile } from '../../services/api/generated';
import { zCommissionInput, zSubjectType } from '../../services/api/generated/zod.gen';

export function CommissionForm({ artist }: { artist: ArtistProfile }): ReactElement {
  const { t } = useTranslation();
  const { form, uploads, isSubmitting, submitForm } = useCommissionForm(artist.id);
  const { control } = form;
  const { field: subjectTypeField } = useController({ control, name: 'subjectType' });
  return (
    <FormLayout
      footer={
        <SubmitBar
          label={t('commissions.form.submit')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <View style={styles.artist}>
        <Avatar user={artist} size={48} />
        <View style={styles.artistText}>
          <AppText variant="button">{artist.displayName}</AppText>
          <AppText variant="secondary" color="onSurfaceVariant">
            {t('commissions.form.introduction')}
          </AppText>
        </View>
      </View>
      <Field label={t('commissions.fields.subjectType')}>
        <View role="radiogroup" aria-label={t('commissions.fields.subjectType')}>
          <ButtonRow>
            {zSubjectType.options.map((subjectType) => (
              <Chip
                key={subjectType}
                label={t(`commissions.subjectTypes.${subjectType}`)}
                isSelected={subjectType === subjectTypeField.value}
                onPress={() => subjectTypeField.onChange(subjectType)}
              />
            ))}
          </ButtonRow>
        </View>
      </Field>
      <FormTextField
        control={control}
        name="description"
        label={t('commissions.fields.description')}
        placeholder={t('commissions.form.descriptionPlaceholder')}
        multiline
        characterLimit={zCommissionInput.shape.description.maxLength}
      />
      <Field label={t('commissions.fields.refImages')} hint={t('commissions.form.refImagesHint')}>
        <PhotoGrid uploads={uploads} columnCount={3} />
      </Field>
      {/* Above two required fields, so that the default deadline is seen before submission. */}
      <DeadlineField control={control} />
      <FormTextField
        control={control}
        name="sizeNote"
        label={t('commissions.fields.sizeNote')}
        placeholder={t('commissions.form.sizePlaceholder')}
        autoComplete="off"
        {...focusOnSubmit(form, 'budget')}
      />
      <FormMoneyField
        control={control}
        name="budget"
        label={t('commissions.fields.budget')}
        autoComplete="off"
        returnKeyType="done"
      />
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  artist: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  artistText: { flex: 1 },
});
