import { screen, waitFor } from '@testing-library/react-native';

import { fakeServer } from './fakeServer';
import { createPage, createWork } from './fixtures';
import { renderApp } from './renderApp';

/** Opens Explore with one work as the result of every search. */
export async function renderExplore(): Promise<void> {
  fakeServer.setRoute('GET /works', () => createPage([createWork()]));
  await renderApp('explore');
  await screen.findByText(createWork().title);
}

export async function expectLastSearch(expectedQuery: Record<string, string>): Promise<void> {
  await waitFor(() => {
    const lastRequest = fakeServer.getRequests('GET /works').at(-1);
    expect(lastRequest?.query).toEqual({ sort: 'newest', ...expectedQuery });
  });
}
