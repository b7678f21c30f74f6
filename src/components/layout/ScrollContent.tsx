import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { useBottomInset } from './useBottomInset';
import { spacing } from '../../constants/theme';

/** A screen's scrolling column with the screen inset. Use FormLayout if it has text fields. */
export function ScrollContent({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps): ReactElement {
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
