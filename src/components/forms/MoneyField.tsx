import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from './TextField';
import { formatNumber } from '../../utils/format';
import { parseInteger } from '../../utils/numbers';

// Far above the price limit, so that validation explains it, and within exact integer range.
const MAXIMUM_TYPED_AMOUNT = 999_999_999_999;

export interface MoneyFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | null | undefined;
  onChange(amount: number | null): void;
}

/** Whole KRW, grouped while it is typed. */
export function MoneyField({ value, onChange, ...fieldProps }: MoneyFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      inputMode="numeric"
      isEmphasized
      prefix={t('common.currencyPrefix')}
      suffix={t('common.currencySuffix')}
      value={typeof value === 'number' ? formatNumber(value) : ''}
      onChangeText={(text) => {
        const amount = parseInteger(text);
        if (amount === null || amount <= MAXIMUM_TYPED_AMOUNT) {
          onChange(amount);
        }
      }}
      {...fieldProps}
    />
  );
}
