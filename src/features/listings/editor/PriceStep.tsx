import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DurationField } from './DurationField';
import { bindField } from './fieldProps';
import type { ListingEditorState } from './useListingEditor';
import { focusOnSubmit } from '../../../components/forms/focusOnSubmit';
import { FormMoneyField } from '../../../components/forms/FormFields';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { Notice } from '../../../components/Notice';
import { zSaleType } from '../../../services/api/generated/zod.gen';

export function PriceStep({ editor }: { editor: ListingEditorState }): ReactElement {
  const { t } = useTranslation();
  const { form, isPublished } = editor;
  const { value: saleType, onChange } = useController({
    control: form.control,
    name: 'saleType',
  }).field;
  return (
    <>
      {!isPublished && (
        <SegmentedControl
          label={t('listings.fields.saleType')}
          options={zSaleType.options.map((value) => ({ value, label: t(`saleTypes.${value}`) }))}
          value={saleType}
          onChange={onChange}
        />
      )}
      {saleType === 'fixed' && (
        <FormMoneyField {...bindField(form, 'price')} returnKeyType="done" />
      )}
      {saleType === 'auction' && (
        <>
          <FormMoneyField
            {...bindField(form, 'startPrice')}
            {...focusOnSubmit(form, 'minIncrement')}
            hint={t('listings.editor.startPriceHint')}
          />
          <FormMoneyField
            {...bindField(form, 'minIncrement')}
            hint={t('listings.editor.incrementHint')}
            returnKeyType="done"
          />
          <DurationField form={form} />
        </>
      )}
      <Notice message={t(`listings.editor.notices.${isPublished ? 'published' : saleType}`)} />
    </>
  );
}
