import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { bindField } from './fieldProps';
import type { ListingForm } from './listingForm';
import { fieldLimits } from './listingSchema';
import { AppText } from '../../../components/AppText';
import { focusOnSubmit } from '../../../components/forms/focusOnSubmit';
import { FormSelectField, FormTextField } from '../../../components/forms/FormFields';
import { getCategoryOptions, getRegionOptions } from '../../../components/forms/options';
import { spacing } from '../../../constants/theme';

const MINIMUM_SIZE_FIELD_WIDTH = 88;
const SIZE_FIELDS = [
  { name: 'widthCm', nextName: 'heightCm' },
  { name: 'heightCm', nextName: 'depthCm' },
  { name: 'depthCm', nextName: 'year' },
] as const;

function SizeFields({ form }: { form: ListingForm }): ReactElement {
  const { t } = useTranslation();
  const minWidth = MINIMUM_SIZE_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.size}>
      <View style={styles.sizeRow}>
        {SIZE_FIELDS.map(({ name, nextName }) => (
          <FormTextField
            key={name}
            {...bindField(form, name)}
            {...focusOnSubmit(form, nextName)}
            inputMode="decimal"
            suffix="cm"
            accessibilityHint="cm"
            style={[styles.sizeField, { minWidth }]}
          />
        ))}
      </View>
      <AppText variant="secondary" color="onSurfaceVariant">
        {t('listings.editor.sizeHint')}
      </AppText>
    </View>
  );
}

export function DetailsStep({ form }: { form: ListingForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        {...bindField(form, 'title')}
        {...focusOnSubmit(form, 'medium')}
        characterLimit={fieldLimits.titleLength}
        autoComplete="off"
      />
      <FormSelectField
        {...bindField(form, 'category')}
        options={getCategoryOptions()}
        placeholder={t('listings.editor.categoryPlaceholder')}
      />
      <FormTextField
        {...bindField(form, 'medium')}
        {...focusOnSubmit(form, 'widthCm')}
        characterLimit={fieldLimits.mediumLength}
        placeholder={t('listings.editor.mediumPlaceholder')}
        hint={t('listings.editor.mediumHint')}
        autoComplete="off"
      />
      <SizeFields form={form} />
      <FormTextField
        {...bindField(form, 'year')}
        {...focusOnSubmit(form, 'description')}
        inputMode="numeric"
        autoComplete="off"
      />
      <FormSelectField
        {...bindField(form, 'region')}
        options={getRegionOptions()}
        placeholder={t('listings.editor.regionPlaceholder')}
        hint={t('listings.editor.regionHint')}
      />
      <FormTextField
        {...bindField(form, 'description')}
        multiline
        characterLimit={fieldLimits.descriptionLength}
        placeholder={t('listings.editor.descriptionPlaceholder')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  size: { gap: 6 },
  sizeRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  sizeField: { flex: 1 },
});
