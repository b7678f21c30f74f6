import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createArtist } from '../../../dev/testing/artistFixtures';
import { fakeServer } from '../../../dev/testing/fakeServer';
import { createPage } from '../../../dev/testing/fixtures';
import { renderApp } from '../../../dev/testing/renderApp';

async function submitSearch(text: string) {
  fakeServer.setRoute('GET /artists', ({ query }) =>
    createPage(query.query === 'sea' ? [createArtist()] : []),
  );
  await renderApp('explore');
  const searchField = await screen.findByPlaceholderText('Search works and artists');
  await userEvent.type(searchField, text, { submitEditing: true });
}

test('a search that matches a name shows the artist', async () => {
  await submitSearch('sea');

  expect(await screen.findByRole('link', { name: 'Sea Studio' })).toBeOnTheScreen();
});

test('a search that matches no name shows no Artists section', async () => {
  await submitSearch('jar');

  await waitFor(() => expect(fakeServer.getRequests('GET /artists')).not.toHaveLength(0));
  expect(screen.queryByText('Artists')).not.toBeOnTheScreen();
});
