import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { type CommissionFormControl, ISO_DATE_FORMAT } from './useCommissionForm';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Field, FieldBox } from '../../components/forms/Field';
import { Icon } from '../../components/Icon';
import { BottomSheet } from '../../components/layout/BottomSheet';
import { Touchable } from '../../components/Touchable';
import { useDevice } from '../../context/ServicesContext';
import { getServerTime } from '../../services/api/serverClock';
import { formatDate } from '../../utils/formatTime';

/** Android's picker is a system dialog. The inline picker of iOS is shown in a sheet. */
export function DeadlineField({ control }: { control: CommissionFormControl }): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const { field, fieldState } = useController({ control, name: 'deadline' });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const closePicker = (): void => setIsPickerVisible(false);
  const isDialog = Platform.OS === 'android';
  const label = t('commissions.fields.deadline');
  const formattedDate = formatDate(field.value, 'date');

  const picker = (
    <DatePicker
      title={label}
      value={dayjs(field.value).toDate()}
      // In every time zone, tomorrow is no earlier than today in Korea, the server's minimum.
      minimumDate={dayjs(getServerTime()).add(1, 'day').startOf('day').toDate()}
      onSelect={(date) => {
        field.onChange(dayjs(date).format(ISO_DATE_FORMAT));
        // The inline picker also reports each change of month or year, so it stays open.
        setIsPickerVisible(!isDialog);
      }}
      onDismiss={closePicker}
    />
  );

  return (
    <Field
      label={label}
      hint={t('commissions.form.deadlineHint')}
      error={fieldState.error?.message}
    >
      <Touchable aria-label={`${label}: ${formattedDate}`} onPress={() => setIsPickerVisible(true)}>
        <FieldBox hasError={fieldState.invalid}>
          <AppText style={styles.date}>{formattedDate}</AppText>
          <Icon name="calendar-outline" size={20} color="onSurfaceVariant" />
        </FieldBox>
      </Touchable>
      {isDialog ? (
        isPickerVisible && picker
      ) : (
        <BottomSheet
          title={label}
          isVisible={isPickerVisible}
          onClose={closePicker}
          footer={<Button label={t('common.done')} onPress={closePicker} />}
        >
          {picker}
        </BottomSheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ date: { flex: 1 } });
