import { screen, userEvent } from '@testing-library/react-native';

import { FakeFailure, fakeServer } from '../../dev/testing/fakeServer';
import { createPage } from '../../dev/testing/fixtures';
import { createDraft, createOwnWork } from '../../dev/testing/listings';
import { pressButton } from '../../dev/testing/pressButton';
import { renderApp } from '../../dev/testing/renderApp';
import type { ListingSummary } from '../services/api/generated';

const DRAFT = { ...createDraft({ title: 'Sunset' }), openRequestCount: 0 };
const WITHDRAWN_WORK = { ...createOwnWork({ status: 'withdrawn' }), openRequestCount: 0 };

function serveListings(worksByGroup: Record<string, ListingSummary[]>) {
  fakeServer.setRoute('GET /me/listings', ({ query }) =>
    createPage(worksByGroup[query.group] ?? []),
  );
}

beforeEach(() => {
  fakeServer.setRoute('GET /me/listing-counts', () => ({ draft: 1, active: 0, sold: 0, ended: 1 }));
  serveListings({ draft: [DRAFT], ended: [WITHDRAWN_WORK] });
});

test('the Ended tab labels a withdrawn work', async () => {
  await renderApp('my-listings');

  await userEvent.press(await screen.findByRole('tab', { name: 'Ended 1' }));

  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
});

test('a count on My Page opens its tab', async () => {
  await renderApp('my-page');

  await pressButton('Draft · 1');

  expect(await screen.findByRole('tab', { name: 'Draft 1' })).toBeSelected();
});

test('an unknown tab in a link opens the Active tab', async () => {
  await renderApp('my-listings?tab=unknown');

  expect(await screen.findByText('Nothing on sale')).toBeOnTheScreen();
});

test('pressing a draft opens the editor', async () => {
  fakeServer.setRoute('GET /works/work-1', () => DRAFT);
  await renderApp('my-listings?tab=draft');

  await userEvent.press(await screen.findByRole('link', { name: /Sunset/ }));

  expect(await screen.findByText('Add photos')).toBeOnTheScreen();
});

test('a deleted draft leaves the list', async () => {
  fakeServer.setRoute('DELETE /works/work-1', () => serveListings({}));
  await renderApp('my-listings?tab=draft');

  await pressButton('Delete the draft Sunset');
  await pressButton('Delete');

  expect(await screen.findByText('No drafts')).toBeOnTheScreen();
});

test('search text is sent as the query of the open tab', async () => {
  await renderApp('my-listings?tab=sold');

  await userEvent.paste(await screen.findByRole('searchbox'), ' moon ');

  await screen.findByText('No titles match in this tab');
  const { query } = fakeServer.getRequests('GET /me/listings').at(-1) ?? {};
  expect(query).toEqual({ group: 'sold', query: 'moon' });
});

test('a search hides the counts on the tabs', async () => {
  await renderApp('my-listings');
  await screen.findByRole('tab', { name: 'Draft 1' });

  await userEvent.paste(screen.getByRole('searchbox'), 'moon');

  expect(await screen.findByRole('tab', { name: 'Draft' })).toBeOnTheScreen();
});

test('Show all clears a search without matches', async () => {
  await renderApp('my-listings?tab=sold');
  await userEvent.paste(await screen.findByRole('searchbox'), 'moon');

  await pressButton('Show all');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});

test('a work’s open requests link to the Selling tab', async () => {
  serveListings({ active: [{ ...createOwnWork(), openRequestCount: 2 }] });
  fakeServer.setRoute('GET /transactions', () => createPage([]));
  await renderApp('my-listings');

  await userEvent.press(await screen.findByText('Answer 2 purchase requests'));

  expect(await screen.findByRole('tab', { name: /Selling/ })).toBeSelected();
});

test('a failed request shows the error state', async () => {
  fakeServer.setRoute('GET /me/listings', () => new FakeFailure(500, 'internalError'));

  await renderApp('my-listings');

  expect(await screen.findByText('We couldn’t load your listings')).toBeOnTheScreen();
});

test('a guest is asked to sign in', async () => {
  await renderApp('my-listings', { user: null });

  expect(await screen.findByText('Sign in to see your listings')).toBeOnTheScreen();
});
