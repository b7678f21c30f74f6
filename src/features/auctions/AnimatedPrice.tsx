import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '../../components/AppText';

// Below this width, the countdown fits beside the price only at a smaller font size.
const NARROW_SCREEN_WIDTH = 360;
const PEAK_SCALE = 1.12;
const PHASE_TIMING = { duration: 180 };

/** Scales up and back when `text` changes. Reanimated skips this under reduced motion. */
export function AnimatedPrice({ text }: { text: string }): ReactElement {
  const variant = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? 'title' : 'price';
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const previousText = useRef(text);
  useEffect(() => {
    if (text !== previousText.current) {
      previousText.current = text;
      scale.set(withSequence(withTiming(PEAK_SCALE, PHASE_TIMING), withTiming(1, PHASE_TIMING)));
    }
  }, [text, scale]);
  return (
    <Animated.View style={[styles.price, scaleStyle]}>
      <AppText variant={variant} color="price" numberOfLines={1} adjustsFontSizeToFit>
        {text}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ price: { transformOrigin: 'left' } });
