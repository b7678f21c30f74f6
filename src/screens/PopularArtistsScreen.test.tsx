import { screen, userEvent } from '@testing-library/react-native';

import { createArtist, serveArtist } from '../../dev/testing/artistFixtures';
import { FakeFailure, fakeServer } from '../../dev/testing/fakeServer';
import { createPage } from '../../dev/testing/fixtures';
import { pressButton } from '../../dev/testing/pressButton';
import { renderApp } from '../../dev/testing/renderApp';

function serveRanking() {
  const viewer = createArtist({ id: 'buyer-1', displayName: 'Blue Door', followerCount: 1 });
  fakeServer.setRoute('GET /artists/popular', () => createPage([createArtist(), viewer]));
}

test('numbers the artists in the server’s order', async () => {
  serveRanking();
  await renderApp('popular-artists');

  const [firstRow, secondRow] = await screen.findAllByRole('link');

  expect(firstRow).toHaveTextContent(/^1.*Sea Studio.*1,284 followers$/);
  expect(secondRow).toHaveTextContent(/^2.*Blue Door.*1 follower$/);
});

test('the viewer’s own row has no Follow button', async () => {
  serveRanking();
  await renderApp('popular-artists');

  expect(await screen.findByRole('button', { name: 'Follow Sea Studio' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Follow Blue Door' })).not.toBeOnTheScreen();
});

test('pressing a row opens the profile', async () => {
  serveRanking();
  serveArtist();
  await renderApp('popular-artists');

  await userEvent.press(await screen.findByText('Sea Studio'));

  expect(await screen.findByText('I paint the sea.')).toBeOnTheScreen();
});

test('See all on Home opens the ranking', async () => {
  serveRanking();
  await renderApp('');

  await pressButton('See all: Popular artists');

  expect(await screen.findByLabelText('Number 1')).toBeOnTheScreen();
});

test('no artists shows the empty state', async () => {
  await renderApp('popular-artists');

  expect(await screen.findByText('No artists yet')).toBeOnTheScreen();
});

test('a server error shows the error state', async () => {
  fakeServer.setRoute('GET /artists/popular', () => new FakeFailure(500, 'internalError'));
  await renderApp('popular-artists');

  expect(await screen.findByText('We couldn’t load the artists')).toBeOnTheScreen();
});
