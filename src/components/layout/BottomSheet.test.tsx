import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { type PanGesture, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';

async function dragSheet(translationY: number) {
  await act(async () =>
    fireGestureHandler<PanGesture>(getByGestureTestId('sheet-drag'), [
      { state: State.ACTIVE, translationY },
      { state: State.END, translationY },
    ]),
  );
}

beforeEach(async () => {
  await renderApp('explore');
  await pressButton('Filters');
});

test('a long drag down closes the sheet', async () => {
  await dragSheet(200);

  await waitFor(() => expect(screen.queryByText('Show works')).toBeNull());
});

test('a short drag down leaves the sheet open', async () => {
  await dragSheet(30);
  await act(() => jest.runOnlyPendingTimersAsync());

  expect(screen.getByText('Show works')).toBeOnTheScreen();
});

test('opening the keyboard scrolls the focused field to the top of the sheet', () => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
    measureLayout: (_content: unknown, onSuccess: (left: number, top: number) => void) =>
      onSuccess(0, 400),
  });

  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 364 });
});
