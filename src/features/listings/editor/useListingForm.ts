import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import type { ListingFieldName, ListingForm, ListingValues } from './listingForm';
import { listingSchema } from './listingSchema';
import { createFormResolver } from '../../../utils/forms';

const resolver = createFormResolver(listingSchema);

export function useListingForm(defaultValues: ListingValues): ListingForm {
  const form = useForm({ defaultValues, resolver });
  const { subscribe, getFieldState, getValues, trigger } = form;

  // The steps validate with trigger(), after which react-hook-form does not revalidate on change.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type }) {
          const names = Object.keys(getValues()) as ListingFieldName[];
          const invalidNames = names.filter((name) => getFieldState(name).invalid);
          if (type === 'change' && invalidNames.length > 0) {
            void trigger(invalidNames);
          }
        },
      }),
    [subscribe, getFieldState, getValues, trigger],
  );

  return form;
}
