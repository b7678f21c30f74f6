import { t } from 'i18next';

import type { ListingFieldName, ListingForm, ListingValues } from './listingForm';
import type { FormBinding } from '../../../components/forms/FormFields';

export function bindField(
  form: ListingForm,
  name: ListingFieldName,
): FormBinding<ListingValues, unknown> & { label: string } {
  return { control: form.control, name, label: t(`listings.fields.${name}`) };
}
