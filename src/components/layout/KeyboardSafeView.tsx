import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Lifts content that reaches the bottom of the screen, and pads its own inset, above the keyboard. */
export function KeyboardSafeView({
  style = styles.fill,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactElement {
  const bottomInset = useSafeAreaInsets().bottom;
  // `height` is negative while the keyboard is open.
  const { height } = useReanimatedKeyboardAnimation();
  const paddingStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(0, -height.value - bottomInset),
  }));
  return <Animated.View style={[style, paddingStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
