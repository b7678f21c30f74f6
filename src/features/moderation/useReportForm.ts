import { t } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { ReportTarget } from './ReportTargetPreview';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUnsavedInputGuard } from '../../hooks/useUnsavedInputGuard';
import { createReportMutation } from '../../services/api/generated/@tanstack/react-query.gen';
import { zReportCategory, zReportRequest } from '../../services/api/generated/zod.gen';
import { applyFieldErrors, createFormResolver } from '../../utils/forms';

export const reasonSchema = zReportRequest.shape.reason.unwrap().unwrap();

const reportSchema = z
  .object({
    category: z.enum(zReportCategory.options, {
      error: () => t('moderation.report.categoryRequired'),
    }),
    reason: reasonSchema,
  })
  .refine(({ category, reason }) => category !== 'other' || reason !== '', {
    path: ['reason'],
    error: () => t('moderation.report.reasonRequired'),
  });

interface ReportForm {
  form: UseFormReturn<z.infer<typeof reportSchema>>;
  isSubmitting: boolean;
  submitReport(): void;
}

export function useReportForm({ targetType, targetId }: ReportTarget): ReportForm {
  const navigation = useAppNavigation();
  const form = useForm({
    resolver: createFormResolver(reportSchema),
    defaultValues: { reason: '' },
  });
  const allowLeaving = useUnsavedInputGuard(Boolean(form.formState.dirtyFields.reason));
  const { mutate, isPending } = useApiMutation({
    ...createReportMutation(),
    successMessage: t('moderation.report.success'),
    handleError: (error) => applyFieldErrors(form, error),
  });

  function closeSheet(): void {
    allowLeaving();
    navigation.goBack();
  }

  return {
    form,
    isSubmitting: isPending,
    submitReport: form.handleSubmit((values) =>
      mutate({ body: { targetType, targetId, ...values } }, { onSuccess: closeSheet }),
    ),
  };
}
