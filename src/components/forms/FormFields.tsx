/** The fields, bound to react-hook-form. */
import type { ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

import { MoneyField, type MoneyFieldProps } from './MoneyField';
import { SelectField, type SelectFieldProps } from './SelectField';
import { TextField, type TextFieldProps } from './TextField';

export interface FormBinding<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormBinding<Input, Output> & Omit<TextFieldProps, 'value'>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

export function FormMoneyField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormBinding<Input, Output> & Omit<MoneyFieldProps, 'value' | 'onChange'>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <MoneyField
      {...{ ref, value, onChange, onBlur }}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

export function FormSelectField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormBinding<Input, Output> &
  Omit<SelectFieldProps<string>, 'value' | 'onChange'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
