import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StarInput } from './StarInput';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { FormTextField } from '../../components/forms/FormFields';
import { FormLayout } from '../../components/forms/FormLayout';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { Notice } from '../../components/Notice';
import { getTransactionSubject } from '../../components/trades/tradeSubject';
import { spacing } from '../../constants/theme';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUnsavedInputGuard } from '../../hooks/useUnsavedInputGuard';
import type { TransactionDetail } from '../../services/api/generated';
import { rateTransactionMutation } from '../../services/api/generated/@tanstack/react-query.gen';
import { zRatingInput } from '../../services/api/generated/zod.gen';
import { formatUserName } from '../../utils/format';
import { formatDate } from '../../utils/formatTime';
import { createFormResolver } from '../../utils/forms';

const COMMENT_LIMIT = zRatingInput.shape.comment.unwrap().unwrap().maxLength;

export function RatingForm({ transaction }: { transaction: TransactionDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, role, counterparty, ownRating } = transaction;
  const { control, formState, handleSubmit } = useForm({
    resolver: createFormResolver(zRatingInput),
    defaultValues: { stars: ownRating?.stars ?? 0, comment: ownRating?.comment ?? '' },
  });
  const { field, fieldState } = useController({ control, name: 'stars' });
  const allowLeaving = useUnsavedInputGuard(formState.isDirty);
  const submission = useApiMutation({
    ...rateTransactionMutation(),
    successMessage: t('ratings.success'),
    onSuccess() {
      allowLeaving();
      navigation.goBack();
    },
  });
  const editHint = ownRating
    ? t('ratings.editHint', { date: formatDate(ownRating.editableUntil, 'dateTime') })
    : t('ratings.newHint');

  return (
    <FormLayout
      footer={
        <SubmitBar
          label={t(ownRating ? 'common.save' : 'ratings.submit')}
          isLoading={submission.isPending}
          onPress={handleSubmit((body) => submission.mutate({ path: { id }, body }))}
        />
      }
    >
      <View style={styles.introduction}>
        <Avatar user={counterparty} size={72} />
        <AppText variant="heading" role="heading" isCentered style={styles.question}>
          {t('ratings.question', { name: formatUserName(counterparty) })}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant" isCentered numberOfLines={2}>
          {getTransactionSubject(transaction).title}
        </AppText>
      </View>
      <StarInput stars={field.value} hasError={fieldState.invalid} onChange={field.onChange} />
      <FormTextField
        control={control}
        name="comment"
        label={t('ratings.comment')}
        placeholder={t(`ratings.placeholders.${role}`)}
        multiline
        characterLimit={COMMENT_LIMIT}
      />
      <Notice message={editHint} />
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
  question: { marginTop: spacing.sm },
});
