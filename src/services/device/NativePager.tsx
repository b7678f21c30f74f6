import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from './types';

export function NativePager({ initialIndex, onIndexChange, children }: PagerProps): ReactElement {
  return (
    <PagerView
      style={styles.pager}
      initialPage={initialIndex}
      onPageSelected={(event) => onIndexChange(event.nativeEvent.position)}
    >
      {children.map((page) => (
        <View key={page.key} collapsable={false}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
