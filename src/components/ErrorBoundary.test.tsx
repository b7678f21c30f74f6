import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

const renderError = new Error('render failed');

function renderFailingChild() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const onError = jest.fn();
  const Child = jest.fn(() => {
    throw renderError;
  });
  render(
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>,
  );
  return { onError, Child };
}

test('reports a render error', () => {
  expect(renderFailingChild().onError).toHaveBeenCalledWith(renderError);
});

test('Start again remounts the children', async () => {
  renderFailingChild().Child.mockImplementation(() => <Text>Recovered</Text>);

  await userEvent.press(screen.getByRole('button', { name: 'Start again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
