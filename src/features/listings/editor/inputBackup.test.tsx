import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { fillFields } from '../../../../dev/testing/forms';
import { createOwnWork, openStep, serveEditorRoutes } from '../../../../dev/testing/listings';
import { pressButton } from '../../../../dev/testing/pressButton';
import { renderApp } from '../../../../dev/testing/renderApp';

const appStateListeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  serveEditorRoutes();
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

async function setAppState(state: AppStateStatus) {
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
}

async function typeTitleAndEnterBackground(path = 'editor') {
  const services = await renderApp(path);
  await openStep('Details');
  await fillFields({ Title: 'Sunset' });
  await setAppState('background');
  return services;
}

async function restartInEditor(path = 'editor') {
  screen.unmount();
  await renderApp(path);
  await openStep('Details');
}

test.each(['editor', 'editor/work-1'])('%s restores its input after a restart', async (path) => {
  await typeTitleAndEnterBackground(path);

  await restartInEditor(path);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sunset');
});

test('a restore shows a message', async () => {
  await typeTitleAndEnterBackground();

  await restartInEditor();

  expect(screen.getByText('We kept what you typed. Check your photos.')).toBeOnTheScreen();
});

test('a restore keeps the server’s newer value of an unedited field', async () => {
  serveEditorRoutes(createOwnWork({ price: 50_000 }));
  await typeTitleAndEnterBackground('editor/work-1');
  serveEditorRoutes(createOwnWork({ price: 90_000 }));

  await restartInEditor('editor/work-1');

  await openStep('Price');
  expect(screen.getByDisplayValue('90,000')).toBeOnTheScreen();
});

test('closing with restored input asks for confirmation', async () => {
  await typeTitleAndEnterBackground();
  await restartInEditor();

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('another work’s input is not restored', async () => {
  await typeTitleAndEnterBackground('editor/work-1');

  await restartInEditor();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('a return to the foreground deletes the backup', async () => {
  await typeTitleAndEnterBackground();
  await setAppState('active');

  await restartInEditor();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('sign-out deletes the backup', async () => {
  const { session } = await typeTitleAndEnterBackground();
  await act(() => session.signOut());

  await restartInEditor();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});
