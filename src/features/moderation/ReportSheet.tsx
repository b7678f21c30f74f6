import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ReportTarget, ReportTargetPreview } from './ReportTargetPreview';
import { reasonSchema, useReportForm } from './useReportForm';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/forms/Field';
import { FormTextField } from '../../components/forms/FormFields';
import { OfflineHint } from '../../components/layout/BottomBar';
import { BottomSheet } from '../../components/layout/BottomSheet';
import { Notice } from '../../components/Notice';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ReportCategory, ReportTargetType } from '../../services/api/generated';
import { zReportCategory } from '../../services/api/generated/zod.gen';

function getCategories(targetType: ReportTargetType): ReportCategory[] {
  const showsWorks = targetType === 'work' || targetType === 'user';
  return zReportCategory.options.filter((category) => showsWorks || category !== 'copiedWork');
}

export function ReportSheet({ target }: { target: ReportTarget }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { form, isSubmitting, submitReport } = useReportForm(target);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'category',
    rules: { deps: 'reason' },
  });
  const footer = (
    <>
      <OfflineHint />
      <Button
        label={t('moderation.report.submit')}
        needsConnection
        isLoading={isSubmitting}
        onPress={submitReport}
      />
    </>
  );
  return (
    <BottomSheet
      isVisible
      title={t(`moderation.report.titles.${target.targetType}`)}
      onClose={navigation.goBack}
      footer={footer}
    >
      <ReportTargetPreview target={target} />
      <Field label={t('moderation.report.category')} error={fieldState.error?.message}>
        <View role="radiogroup" aria-label={t('moderation.report.category')} style={styles.chips}>
          {getCategories(target.targetType).map((category) => (
            <Chip
              key={category}
              label={t(`moderation.categories.${category}`)}
              isSelected={category === field.value}
              onPress={() => field.onChange(category)}
            />
          ))}
        </View>
      </Field>
      <Notice icon="lock-closed-outline" message={t('moderation.report.privacy')} />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('moderation.report.reason')}
        placeholder={field.value === 'other' ? '' : t('moderation.report.reasonPlaceholder')}
        characterLimit={reasonSchema.maxLength}
        multiline
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
