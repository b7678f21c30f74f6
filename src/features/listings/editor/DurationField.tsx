import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import type { ListingForm } from './listingForm';
import { fieldLimits } from './listingSchema';
import { AppText } from '../../../components/AppText';
import { Field, FieldBox } from '../../../components/forms/Field';
import { IconCircle } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../constants/theme';
import { getServerTime } from '../../../services/api/serverClock';
import { formatDate } from '../../../utils/formatTime';

export function DurationField({ form }: { form: ListingForm }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: form.control, name: 'durationDays' }).field;
  const endTime = dayjs(getServerTime()).add(value, 'day');

  function changeDuration(dayCount: number): void {
    onChange(dayCount);
    AccessibilityInfo.announceForAccessibility(t('listings.editor.dayCount', { count: dayCount }));
  }

  return (
    <Field
      label={t('listings.fields.durationDays')}
      hint={t('listings.editor.endsAt', { time: formatDate(endTime, 'weekdayTime') })}
    >
      <FieldBox>
        <Touchable
          aria-label={t('listings.editor.shorten')}
          disabled={value === fieldLimits.minimumDurationDays}
          onPress={() => changeDuration(value - 1)}
          style={styles.button}
        >
          <IconCircle name="remove" size={36} />
        </Touchable>
        <AppText variant="button" isCentered style={styles.value}>
          {t('listings.editor.dayCount', { count: value })}
        </AppText>
        <Touchable
          aria-label={t('listings.editor.lengthen')}
          disabled={value === fieldLimits.maximumDurationDays}
          onPress={() => changeDuration(value + 1)}
          style={styles.button}
        >
          <IconCircle name="add" size={36} />
        </Touchable>
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: -spacing.md, padding: spacing.xs },
  value: { flex: 1 },
});
