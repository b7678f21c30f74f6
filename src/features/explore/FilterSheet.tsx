import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ColorField, PriceRangeField, SaleTypeField, SizeField } from './FilterFields';
import { convertToFormValues, filterFormSchema, omitUnsetFilters } from './filterForm';
import type { Filters } from './filters';
import { Button } from '../../components/Button';
import { FormSelectField } from '../../components/forms/FormFields';
import { getRegionOptions } from '../../components/forms/options';
import { ButtonRow } from '../../components/layout/BottomBar';
import { BottomSheet, type BottomSheetProps } from '../../components/layout/BottomSheet';
import { createFormResolver } from '../../utils/forms';

interface FilterSheetProps extends Pick<BottomSheetProps, 'isVisible' | 'onClose'> {
  filters: Filters;
  onApply(filters: Filters): void;
}

/** Edits a copy of `filters`; the results change only when it is applied. */
export function FilterSheet({
  filters,
  isVisible,
  onApply,
  onClose,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, reset, setFocus } = useForm({
    resolver: createFormResolver(filterFormSchema),
    defaultValues: convertToFormValues(filters),
  });

  useEffect(() => {
    if (isVisible) {
      reset(convertToFormValues(filters));
    }
  }, [isVisible, filters, reset]);

  function applyFilters(newFilters: Filters): void {
    onApply(omitUnsetFilters(newFilters));
    onClose();
  }

  return (
    <BottomSheet
      title={t('explore.filters')}
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="neutral"
            label={t('explore.clearFilters')}
            onPress={() => applyFilters({})}
            style={styles.clearButton}
          />
          <Button
            label={t('explore.showWorks')}
            onPress={handleSubmit(applyFilters)}
            style={styles.applyButton}
          />
        </ButtonRow>
      }
    >
      <SaleTypeField control={control} />
      <PriceRangeField control={control} setFocus={setFocus} />
      <FormSelectField
        control={control}
        name="region"
        label={t('explore.region')}
        placeholder={t('explore.allRegions')}
        options={getRegionOptions()}
      />
      <SizeField
        control={control}
        setFocus={setFocus}
        hasWallFilter={Boolean(filters.maxWidthCm ?? filters.maxHeightCm)}
      />
      <ColorField control={control} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ clearButton: { flexGrow: 1 }, applyButton: { flexGrow: 10 } });
