import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp } from '../../dev/testing/renderApp';

test('with reduced motion, swipe back is enabled on iOS only', async () => {
  await renderApp('popular-artists');
  await screen.findByRole('button', { name: 'Back' });

  const swipeableCards = screen.UNSAFE_queryAllByProps({ gestureEnabled: true });

  expect(swipeableCards.length > 0).toBe(Platform.OS === 'ios');
});
