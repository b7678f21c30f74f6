import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsLargeText } from './useIsLargeText';

test.each([
  [1.3, false],
  [1.5, true],
])('fontScale=%s returns %s', (fontScale, expected) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  expect(renderHook(useIsLargeText).result.current).toBe(expected);
});
