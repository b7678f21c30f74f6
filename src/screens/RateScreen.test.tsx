import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { fakeServer } from '../../dev/testing/fakeServer';
import { pressButton } from '../../dev/testing/pressButton';
import { renderApp } from '../../dev/testing/renderApp';
import { COMPLETED_FIELDS, createRating, serveTransaction } from '../../dev/testing/tradeFixtures';
import type { TransactionDetail } from '../services/api/generated';

const RATING_ROUTE = 'PUT /transactions/transaction-1/rating';

async function renderRateScreen(overrides: Partial<TransactionDetail> = {}) {
  serveTransaction({ ...COMPLETED_FIELDS, ...overrides });
  fakeServer.setRoute(RATING_ROUTE, () => createRating());
  await renderApp('transactions/transaction-1/rate');
}

async function enterRating(comment: string) {
  await userEvent.press(await screen.findByRole('radio', { name: '4 stars' }));
  fireEvent.changeText(screen.getByLabelText('Comment (optional)'), comment);
}

test('submitting sends the stars and the comment', async () => {
  await renderRateScreen();
  await enterRating('Lovely');

  await pressButton('Submit rating');

  await screen.findByText('Thank you. Your rating is saved.');
  expect(fakeServer.getRequests(RATING_ROUTE)[0]?.body).toEqual({ stars: 4, comment: 'Lovely' });
});

test('submitting without stars asks for them', async () => {
  await renderRateScreen();

  await pressButton('Submit rating');

  expect(await screen.findByText('Choose 1 to 5 stars.')).toBeOnTheScreen();
});

test('submitting without stars announces the error', async () => {
  await renderRateScreen();

  await pressButton('Submit rating');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Choose 1 to 5 stars.'),
  );
});

test('a comment of 301 characters shows the limit', async () => {
  await renderRateScreen();
  await enterRating('가'.repeat(301));

  await pressButton('Submit rating');

  expect(await screen.findByText('Use at most 300 characters.')).toBeOnTheScreen();
});

test('an existing rating fills the form', async () => {
  await renderRateScreen({ ownRating: createRating({ stars: 2, comment: 'Late' }) });

  expect(await screen.findByRole('radio', { name: '2 stars' })).toBeChecked();
  expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('Late');
});

test('closing with unsaved input asks first', async () => {
  await renderRateScreen();
  await enterRating('Lovely');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a locked rating shows an explanation instead of the form', async () => {
  await renderRateScreen({ ownRating: createRating(), allowedActions: [] });

  expect(await screen.findByText('This trade can’t be rated now')).toBeOnTheScreen();
});
