import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FilterFieldPairProps, FilterFieldProps } from './filterForm';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/forms/Field';
import { focusOnSubmit } from '../../components/forms/focusOnSubmit';
import { FormMoneyField, FormTextField } from '../../components/forms/FormFields';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { ColorSwatch } from '../../components/works/ColorSwatch';
import { swatchColors } from '../../constants/swatchColors';
import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { zColor, zSaleType, zSizePreset } from '../../services/api/generated/zod.gen';

interface FieldPairProps {
  separator?: string;
  children: [ReactElement, ReactElement];
}

/** Two fields side by side, or stacked at large font sizes. */
function FieldPair({ separator, children: [first, second] }: FieldPairProps): ReactElement {
  if (useIsLargeText()) {
    return (
      <View style={styles.stack}>
        {first}
        {second}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.column}>{first}</View>
      {separator !== undefined && (
        <AppText aria-hidden style={styles.separator}>
          {separator}
        </AppText>
      )}
      <View style={styles.column}>{second}</View>
    </View>
  );
}

export function SaleTypeField({ control }: FilterFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'saleType' });
  return (
    <Field label={t('explore.saleType')}>
      <SegmentedControl
        label={t('explore.saleType')}
        options={[
          { value: '', label: t('explore.all') },
          ...zSaleType.options.map((value) => ({ value, label: t(`saleTypes.${value}`) })),
        ]}
        value={field.value ?? ''}
        onChange={(saleType) => field.onChange(saleType || null)}
      />
    </Field>
  );
}

export function PriceRangeField({ control, setFocus }: FilterFieldPairProps): ReactElement {
  const { t } = useTranslation();
  const renderBound = (bound: 'min' | 'max'): ReactElement => (
    <FormMoneyField
      control={control}
      name={`${bound}Price`}
      label={t(`explore.${bound}Price`)}
      placeholder={t(`explore.${bound}Placeholder`)}
      isLabelHidden
      isEmphasized={false}
      returnKeyType="done"
      {...(bound === 'min' && focusOnSubmit({ setFocus }, 'maxPrice'))}
    />
  );
  return (
    <Field label={t('explore.price')}>
      <FieldPair separator="–">
        {renderBound('min')}
        {renderBound('max')}
      </FieldPair>
    </Field>
  );
}

export function SizeField({
  control,
  setFocus,
  hasWallFilter,
}: FilterFieldPairProps & { hasWallFilter: boolean }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'size' });
  const [areWallFieldsVisible, setAreWallFieldsVisible] = useState(hasWallFilter);
  const renderLimit = (limit: 'maxWidth' | 'maxHeight'): ReactElement => (
    <FormTextField
      control={control}
      name={`${limit}Cm`}
      label={t(`explore.${limit}`)}
      suffix="cm"
      inputMode="decimal"
      returnKeyType="done"
      {...(limit === 'maxWidth' && focusOnSubmit({ setFocus }, 'maxHeightCm'))}
    />
  );
  return (
    <Field label={t('explore.size')}>
      <View role="radiogroup" aria-label={t('explore.size')} style={styles.presets}>
        {zSizePreset.options.map((size) => (
          <Chip
            key={size}
            label={t(`explore.sizes.${size}`)}
            isSelected={size === field.value}
            onPress={() => field.onChange(size === field.value ? null : size)}
            style={styles.preset}
          />
        ))}
      </View>
      {areWallFieldsVisible ? (
        <View style={styles.wallFields}>
          <FieldPair>
            {renderLimit('maxWidth')}
            {renderLimit('maxHeight')}
          </FieldPair>
        </View>
      ) : (
        <Button
          variant="text"
          size="medium"
          label={t('explore.fitMyWall')}
          onPress={() => setAreWallFieldsVisible(true)}
          style={styles.wallButton}
        />
      )}
    </Field>
  );
}

export function ColorField({ control }: FilterFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'color' });
  return (
    <Field label={t('explore.color')}>
      <View role="radiogroup" aria-label={t('explore.color')} style={styles.swatches}>
        {zColor.options.map((color) => (
          <View key={color} style={styles.swatchCell}>
            <ColorSwatch
              label={t(`explore.colors.${color}`)}
              color={swatchColors[color]}
              isSelected={color === field.value}
              onPress={() => field.onChange(color === field.value ? null : color)}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
  stack: { gap: spacing.sm },
  separator: { marginTop: spacing.md },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preset: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs },
  wallButton: { alignSelf: 'flex-start', marginBottom: -spacing.md },
  wallFields: { marginTop: spacing.sm },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6, marginHorizontal: -spacing.sm },
  swatchCell: { width: '16.6%', alignItems: 'center' },
});
