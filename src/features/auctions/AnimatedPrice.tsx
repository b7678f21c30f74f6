import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '../../components/AppText';

const PEAK_SCALE = 1.12;
const PHASE_TIMING = { duration: 180 };

/** Scales up and back when `text` changes. Reanimated skips this under reduced motion. */
export function AnimatedPrice({ text }: { text: string }): ReactElement {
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
      <AppText variant="price" color="price" numberOfLines={1} adjustsFontSizeToFit>
        {text}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ price: { transformOrigin: 'left' } });
