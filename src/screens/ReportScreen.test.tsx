import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { FakeFailure, fakeServer } from '../../dev/testing/fakeServer';
import { createWork } from '../../dev/testing/fixtures';
import { pressButton } from '../../dev/testing/pressButton';
import { renderApp } from '../../dev/testing/renderApp';

const REASON_LABEL = 'Tell us more';
const REASON_ERROR = 'Tell us in a few words what happened.';

async function openSheet() {
  fakeServer.setRoute('GET /works/work-1', () => createWork());
  await renderApp('works/work-1');
  await pressButton('Report');
}

async function chooseCategory(name: string) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

async function fillSheet() {
  await openSheet();
  await chooseCategory('Copied work');
  await userEvent.paste(screen.getByLabelText(REASON_LABEL), 'From a poster');
}

test('a sent report carries the target, category and reason, and closes the sheet', async () => {
  fakeServer.setRoute('POST /reports', () => ({}));
  await fillSheet();

  await pressButton('Send report');

  await waitFor(() => expect(screen.queryByText('Report this work')).toBeNull());
  expect(fakeServer.getRequests('POST /reports').map(({ body }) => body)).toEqual([
    { targetType: 'work', targetId: 'work-1', category: 'copiedWork', reason: 'From a poster' },
  ]);
});

test('sending without a category asks for one', async () => {
  await openSheet();

  await pressButton('Send report');

  expect(await screen.findByText('Choose the one that fits best.')).toBeOnTheScreen();
});

test('a reason is required only while Something else is chosen', async () => {
  await openSheet();
  await chooseCategory('Something else');
  await pressButton('Send report');
  expect(await screen.findByText(REASON_ERROR)).toBeOnTheScreen();

  await chooseCategory('Spam');

  await waitFor(() => expect(screen.queryByText(REASON_ERROR)).toBeNull());
});

test('a refused report shows why and keeps the reason', async () => {
  fakeServer.setRoute('POST /reports', () => new FakeFailure(409, 'alreadyReported'));
  await fillSheet();

  await pressButton('Send report');

  expect(await screen.findByText(/already reported this/)).toBeOnTheScreen();
  expect(screen.getByLabelText(REASON_LABEL)).toHaveDisplayValue('From a poster');
});

test('closing with a typed reason asks first', async () => {
  await fillSheet();

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
