import { screen, userEvent } from '@testing-library/react-native';

import { serveArtist } from '../../../dev/testing/artistFixtures';
import { fakeServer } from '../../../dev/testing/fakeServer';
import { createPage, createUserSummary } from '../../../dev/testing/fixtures';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { createRating } from '../../../dev/testing/tradeFixtures';
import type { Review } from '../../services/api/generated';

const REPORT_LABEL = 'Report the review by Quiet Flat';

async function renderReview(raterId: string) {
  const rater = createUserSummary({ id: raterId, displayName: 'Quiet Flat' });
  const review: Review = { ...createRating(), rater, raterRole: 'buyer', work: null };
  serveArtist();
  fakeServer.setRoute('GET /users/artist-1/reviews', () => createPage([review]));
  await renderApp('artists/artist-1');
  await userEvent.press(await screen.findByRole('tab', { name: /Reviews/ }));
  await screen.findByText('Well packed');
}

test('reporting a review opens Report with its stars and comment', async () => {
  await renderReview('buyer-2');

  await pressButton(REPORT_LABEL);

  expect(await screen.findByText('4 stars · Well packed')).toBeOnTheScreen();
});

test('the viewer’s own review has no report button', async () => {
  await renderReview('buyer-1');

  expect(screen.queryByRole('button', { name: REPORT_LABEL })).toBeNull();
});
