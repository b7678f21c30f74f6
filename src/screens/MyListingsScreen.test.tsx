import { screen, userEvent } from '@testing-library/react-native';

import { FakeFailure, fakeServer } from '../../dev/testing/fakeServer';
import { createPage } from '../../dev/testing/fixtures';
import { createDraft, createOwnWork } from '../../dev/testing/listings';
import { pressButton } from '../../dev/testing/pressButton';
import { renderApp } from '../../dev/testing/renderApp';
import type { WorkSummary } from '../services/api/generated';

const DRAFT = createDraft({ title: 'Sunset' });

function serveListings(worksByGroup: Record<string, WorkSummary[]>) {
  fakeServer.setRoute('GET /me/listings', ({ query }) =>
    createPage(worksByGroup[query.group] ?? []),
  );
}

beforeEach(() => {
  fakeServer.setRoute('GET /me/listing-counts', () => ({ draft: 1, active: 0, sold: 0, ended: 1 }));
  serveListings({ draft: [DRAFT], ended: [createOwnWork({ status: 'withdrawn' })] });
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

test('a failed request shows the error state', async () => {
  fakeServer.setRoute('GET /me/listings', () => new FakeFailure(500, 'internalError'));

  await renderApp('my-listings');

  expect(await screen.findByText('We couldn’t load your listings')).toBeOnTheScreen();
});

test('a guest is asked to sign in', async () => {
  await renderApp('my-listings', { user: null });

  expect(await screen.findByText('Sign in to see your listings')).toBeOnTheScreen();
});
