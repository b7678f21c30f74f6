import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PRICE_LIMIT } from './openAuction';
import { Chip } from '../../components/Chip';
import { FormMoneyField } from '../../components/forms/FormFields';
import { ButtonRow } from '../../components/layout/BottomBar';
import { spacing } from '../../constants/theme';
import type { MaximumUpdate } from '../../services/api/generated';
import { zMaximumUpdate } from '../../services/api/generated/zod.gen';
import { formatNumber } from '../../utils/format';
import { createFormResolver } from '../../utils/forms';

const INCREMENT_MULTIPLIERS = [1, 5, 10];

type MaximumForm = UseFormReturn<MaximumUpdate, unknown, MaximumUpdate>;

/** The lowest maximum that can answer the next bidder's minimum offer. */
export function getSuggestedMaximum(amount: number, minIncrement: number): number {
  return Math.min(amount + 2 * minIncrement, PRICE_LIMIT);
}

/** A form for a maximum of at least `offerAmount`. */
export function useMaximumForm(offerAmount: number, initialAmount: number): MaximumForm {
  const maximumAmount = zMaximumUpdate.shape.maximumAmount.gte(offerAmount);
  return useForm({
    resolver: createFormResolver(zMaximumUpdate.extend({ maximumAmount })),
    values: { maximumAmount: initialAmount },
    resetOptions: { keepDirtyValues: true },
  });
}

interface MaximumFieldProps {
  form: MaximumForm;
  minIncrement: number;
}

export function MaximumField({ form, minIncrement }: MaximumFieldProps): ReactElement {
  const { t } = useTranslation();
  const steps = INCREMENT_MULTIPLIERS.map((multiplier) => multiplier * minIncrement).filter(
    (step) => step < PRICE_LIMIT,
  );

  function raiseMaximum(step: number): void {
    const amount = Math.min(form.getValues('maximumAmount') + step, PRICE_LIMIT);
    form.setValue('maximumAmount', amount, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <View style={styles.field}>
      <FormMoneyField
        control={form.control}
        name="maximumAmount"
        label={t('auctions.maximum.label')}
        isLabelHidden
        prefix={t('auctions.maximum.prefix')}
        returnKeyType="done"
      />
      <ButtonRow>
        {steps.map((step) => (
          <Chip key={step} label={`+${formatNumber(step)}`} onPress={() => raiseMaximum(step)} />
        ))}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
