import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const SLIDE_DISTANCE = 80;
const SLIDE_TIMING = { duration: 220 };
const DRAG_ACTIVATION_DISTANCE = 8;

interface SheetSlide {
  slideStyle: AnimatedStyle<ViewStyle>;
  /** Moves the sheet down with the finger, and calls `onClose` after a long enough drag. */
  dragGesture: PanGesture;
}

export function useSheetSlide(isOpen: boolean, onClose: () => void): SheetSlide {
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    if (isOpen) {
      offset.set(SLIDE_DISTANCE);
    }
    offset.set(withTiming(isOpen ? 0 : offset.get() + SLIDE_DISTANCE, SLIDE_TIMING));
  }, [isOpen, offset]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .runOnJS(true)
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }, isCompleted) => {
      // Also after a long drag, because `onClose` may keep a sheet with unsaved input open.
      offset.set(withTiming(0, SLIDE_TIMING));
      if (isCompleted && translationY > SLIDE_DISTANCE) {
        onClose();
      }
    });

  return { slideStyle, dragGesture };
}
