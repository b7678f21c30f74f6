import { screen, userEvent, within } from '@testing-library/react-native';

import { FakeFailure, fakeServer } from '../../../dev/testing/fakeServer';
import { createDraft, createOwnWork } from '../../../dev/testing/listings';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import type { WorkDetail } from '../../services/api/generated';

async function renderOwnWork(overrides: Partial<WorkDetail> = {}) {
  fakeServer.setRoute('GET /works/work-1', () => createOwnWork(overrides));
  await renderApp('works/work-1');
}

async function confirmWithdrawal() {
  await pressButton('Withdraw');
  const dialog = within(await screen.findByLabelText('Withdraw this work?'));
  await userEvent.press(dialog.getByRole('button', { name: 'Withdraw' }));
}

test('Edit opens the editor', async () => {
  await renderOwnWork();

  await pressButton('Edit');

  expect(await screen.findByText('Add photos')).toBeOnTheScreen();
});

test('a confirmed withdrawal is reported', async () => {
  fakeServer.setRoute('POST /works/work-1/withdraw', () => createOwnWork({ status: 'withdrawn' }));
  await renderOwnWork();

  await confirmWithdrawal();

  expect(await screen.findByText('Work withdrawn.')).toBeOnTheScreen();
});

test('a withdrawal refused for a new offer shows the reason', async () => {
  fakeServer.setRoute(
    'POST /works/work-1/withdraw',
    () => new FakeFailure(409, 'auctionHasOffers'),
  );
  await renderOwnWork();

  await confirmWithdrawal();

  expect(await screen.findByText('An auction with offers can’t be withdrawn.')).toBeOnTheScreen();
});

test('Relist opens the new draft in the editor', async () => {
  const draft = createDraft({ id: 'work-2' });
  fakeServer.setRoute('POST /works/work-1/relist', () => draft);
  fakeServer.setRoute('GET /works/work-2', () => draft);
  await renderOwnWork({ status: 'withdrawn', allowedActions: ['relist'] });

  await pressButton('Relist');

  expect(await screen.findByRole('button', { name: 'Save draft' })).toBeOnTheScreen();
});

test('a reserved work links to its transaction', async () => {
  await renderOwnWork({ status: 'reserved', allowedActions: [], transactionId: 'transaction-1' });

  await pressButton('View your transaction');

  expect(fakeServer.getRequests('GET /transactions/transaction-1')).not.toEqual([]);
});
