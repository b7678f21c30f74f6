import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { ListRow, type ListRowProps } from '../ListRow';

interface ActionSheetProps extends Pick<BottomSheetProps, 'isVisible' | 'onClose' | 'title'> {
  /** Give every action `isSelected` to present a single choice. */
  actions: ListRowProps[];
}

/** A sheet of rows that closes when one is pressed. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <View style={styles.rows}>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            {...action}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -14 } });
