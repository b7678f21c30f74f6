import type { FieldValues, Path, UseFormSetFocus } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

/** Returns the props that make the return key focus `nextName` without closing the keyboard. */
export function focusOnSubmit<Input extends FieldValues>(
  form: { setFocus: UseFormSetFocus<Input> },
  nextName: NoInfer<Path<Input>>,
): Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'> {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
}
