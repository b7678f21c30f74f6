import { screen, userEvent } from '@testing-library/react-native';

import { fakeServer } from '../../dev/testing/fakeServer';
import { createPage, createWork } from '../../dev/testing/fixtures';
import { renderApp } from '../../dev/testing/renderApp';
import type { WorkSummary } from '../services/api/generated';

function serveSavedWorks(works: WorkSummary[]) {
  fakeServer.setRoute('GET /me/saved-works', () => createPage(works));
  fakeServer.setRoute('GET /me/saved-work-ids', () => ({ workIds: works.map(({ id }) => id) }));
}

test('shows a guest the sign-in state', async () => {
  await renderApp('saved', { user: null });

  expect(await screen.findByText('Sign in to see your saved works')).toBeOnTheScreen();
});

test('a saved work that was sold is labelled Sold', async () => {
  serveSavedWorks([createWork({ status: 'sold' })]);
  await renderApp('saved');

  expect(await screen.findByRole('link', { name: /Surf at Hyeopjae.*Sold/ })).toBeOnTheScreen();
});

test('removing the last work shows the empty state', async () => {
  serveSavedWorks([createWork()]);
  fakeServer.setRoute('DELETE /works/work-1/save', () => serveSavedWorks([]));
  await renderApp('saved');

  await userEvent.press(await screen.findByLabelText('Remove Surf at Hyeopjae from saved'));

  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});
