import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createAuction } from '../../dev/testing/auctionFixtures';
import { FakeFailure, fakeServer } from '../../dev/testing/fakeServer';
import { FakeWebSocket } from '../../dev/testing/FakeWebSocket';
import { createImage, createPage, createWork } from '../../dev/testing/fixtures';
import { emitServerEvent, renderApp } from '../../dev/testing/renderApp';
import type { WorkDetail } from '../services/api/generated';

async function renderWork(overrides: Partial<WorkDetail> = {}) {
  fakeServer.setRoute('GET /works/work-1', () => createWork(overrides));
  await renderApp('works/work-1');
  await screen.findByText('Surf at Hyeopjae');
}

test('shows the category, year, medium, size and region', async () => {
  await renderWork({ region: 'busan' });

  for (const text of ['Painting · 2026', 'Oil on canvas', '80 × 60 cm', 'Busan']) {
    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
  }
});

test('an auction shows its medium and size in the subtitle', async () => {
  await renderWork(createAuction());

  expect(screen.getByText('Painting · Oil on canvas · 80 × 60 cm · 2026')).toBeOnTheScreen();
});

test('swiping the carousel updates the counter', async () => {
  await renderWork({ images: [createImage('front'), createImage('back')] });

  fireEvent(screen.getByTestId('pager'), 'indexChange', 1);

  expect(screen.getByText('2 / 2')).toBeOnTheScreen();
});

test('Read more expands a long description', async () => {
  await renderWork({ description: 'Waves at noon. '.repeat(30) });
  expect(screen.getByText(/Waves at noon/)).toHaveProp('numberOfLines', 4);

  await userEvent.press(screen.getByText('Read more'));

  expect(screen.getByText(/Waves at noon/).props.numberOfLines).toBeUndefined();
});

test('a short description has no Read more', async () => {
  await renderWork({ description: 'Waves at noon.' });

  expect(screen.queryByText('Read more')).toBeNull();
});

test('a work without dimensions has no wall preview', async () => {
  await renderWork({ widthCm: null, heightCm: null });

  expect(screen.queryByText('View on a wall')).toBeNull();
});

test('an own draft has no Save, Share or Report', async () => {
  await renderWork({ isOwnWork: true, status: 'draft', allowedActions: ['edit'] });

  expect(screen.queryByLabelText(/^(Save Surf at Hyeopjae|Share|Report)$/)).toBeNull();
});

test('an own fixed-price work shows its price', async () => {
  await renderWork({ isOwnWork: true, allowedActions: ['edit', 'withdraw'] });

  expect(screen.getByText('₩50,000')).toBeOnTheScreen();
});

test('More by this artist omits the open work', async () => {
  fakeServer.setRoute('GET /artists/artist-1/works', () =>
    createPage([createWork(), createWork({ id: 'work-2', title: 'Barley Wind' })]),
  );
  await renderWork();

  expect(await screen.findByText('Barley Wind')).toBeOnTheScreen();
  expect(screen.getAllByText('Surf at Hyeopjae')).toHaveLength(1);
});

test('lists the related works', async () => {
  fakeServer.setRoute('GET /works/work-1/related', () =>
    createPage([createWork({ id: 'work-3', title: 'Moon over Reeds' })]),
  );
  await renderWork();

  expect(await screen.findByText('Moon over Reeds')).toBeOnTheScreen();
});

test('subscribes to the events of the open work', async () => {
  await renderWork();

  await waitFor(() =>
    expect(FakeWebSocket.getOpenSocket().sentFrames).toContainEqual({
      type: 'work.subscribe',
      workId: 'work-1',
    }),
  );
});

test('a work withdrawn while open shows the not-found state without actions', async () => {
  await renderWork();
  fakeServer.setRoute('GET /works/work-1', () => new FakeFailure(404, 'notFound'));

  await emitServerEvent({ type: 'work.updated', workId: 'work-1' });

  expect(await screen.findByText('This work isn’t available')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Share')).toBeNull();
});
