import { t } from 'i18next';
import type { TextInputProps } from 'react-native';

import type { ListingFieldName, ListingForm, ListingValues } from './listingForm';
import type { FormBinding } from '../../../components/forms/FormFields';

export function bindField(
  form: ListingForm,
  name: ListingFieldName,
): FormBinding<ListingValues, unknown> & { label: string } {
  return { control: form.control, name, label: t(`listings.fields.${name}`) };
}

/** Makes the return key move to `nextName` without closing the keyboard. */
export function focusOnSubmit(
  form: ListingForm,
  nextName: ListingFieldName,
): Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'> {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
}
