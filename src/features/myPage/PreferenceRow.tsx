import { type ReactElement, useState } from 'react';

import type { SelectionProps } from '../../components/forms/options';
import type { IconName } from '../../components/Icon';
import { ActionSheet } from '../../components/layout/ActionSheet';
import { ListRow } from '../../components/ListRow';

/** A row that shows the current choice and opens a sheet with all of them. */
export function PreferenceRow<Value extends string>({
  icon,
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value> & { icon: IconName; label: string }): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        title={label}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={options.map((option) => ({
          label: option.label,
          isSelected: option.value === value,
          onPress: () => onChange(option.value),
        }))}
      />
    </>
  );
}
