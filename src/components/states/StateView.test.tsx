import { render, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { StateView } from './StateView';

test('the action is inside a scroll view, so large text cannot clip it', () => {
  const action = { label: 'Retry', onPress: jest.fn() };

  render(
    <StateView icon="alert-circle-outline" title="Error" message="Try again." action={action} />,
  );

  expect(within(screen.UNSAFE_getByType(ScrollView)).getByText('Retry')).toBeOnTheScreen();
});
