import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';

import { fakeServer } from '../../dev/testing/fakeServer';
import { createImage, createWork } from '../../dev/testing/fixtures';
import { renderApp } from '../../dev/testing/renderApp';

beforeEach(async () => {
  const images = ['front', 'side', 'back'].map((path) => createImage(path));
  fakeServer.setRoute('GET /works/work-1', () => createWork({ images }));
  await renderApp('works/work-1');
  await userEvent.press(await screen.findByLabelText('Enlarge photo 2 of 3'));
  await screen.findByLabelText('Photo 2 of 3');
});

test('opens on the pressed photo', () => {
  expect(screen.getByText('2 / 3')).toBeOnTheScreen();
});

test('Next photo stops at the last photo', async () => {
  await userEvent.press(screen.getByLabelText('Next photo'));

  expect(screen.getByText('3 / 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Next photo')).toBeDisabled();
});

test('Next photo announces the new position', async () => {
  await userEvent.press(screen.getByLabelText('Next photo'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Photo 3 of 3');
});

test('Close returns to the work', async () => {
  await userEvent.press(screen.getByLabelText('Close'));

  expect(await screen.findByText('Surf at Hyeopjae')).toBeOnTheScreen();
});

test('a downward swipe closes the viewer', async () => {
  await act(async () => screen.UNSAFE_getByType(Gallery).props.onSwipe('down'));

  await waitFor(() => expect(screen.queryByLabelText('Photo 2 of 3')).toBeNull());
});
