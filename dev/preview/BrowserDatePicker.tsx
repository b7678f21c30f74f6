import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import type { DatePickerProps } from '../../src/services/device/types';

export function BrowserDatePicker({
  title,
  value,
  minimumDate,
  onSelect,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={title}
      defaultValue={dayjs(value).format('YYYY-MM-DD')}
      min={dayjs(minimumDate).format('YYYY-MM-DD')}
      onChange={({ target }) =>
        target.value && target.validity.valid && onSelect(dayjs(target.value).toDate())
      }
      style={{ padding: 12, fontSize: 16 }}
    />
  );
}
