import { type PropsWithChildren, type ReactElement, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';

import { spacing } from '../../constants/theme';

// Leaves the label above the focused input visible.
const LABEL_CLEARANCE = 36;

/**
 * A sheet's scrolling content. The keyboard shortens it, and iOS does not then scroll to the
 * focused input. KeyboardAwareScrollView does not fit: it expects the keyboard to overlap the view.
 */
export function SheetScrollView({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input && contentRef.current) {
        input.measureLayout(contentRef.current, (_left, top) =>
          scrollViewRef.current?.scrollTo({ y: Math.max(0, top - LABEL_CLEARANCE) }),
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
});
