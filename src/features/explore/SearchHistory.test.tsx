import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { fakeServer } from '../../../dev/testing/fakeServer';
import { createWork } from '../../../dev/testing/fixtures';
import { expectLastSearch, renderExplore } from '../../../dev/testing/workSearch';
import { storageKeys } from '../../constants/storageKeys';
import { addRecentValue } from '../../hooks/useRecentValues';

function focusSearchField() {
  fireEvent(screen.getByRole('searchbox'), 'focus');
}

async function renderHistory(storageKey: string, values: string[]) {
  for (const value of values) {
    await addRecentValue(storageKey, value);
  }
  await renderExplore();
  focusSearchField();
}

test('a submitted query appears in the recent searches', async () => {
  await renderExplore();
  await userEvent.type(screen.getByRole('searchbox'), '바다', { submitEditing: true });

  await userEvent.press(screen.getByLabelText('Clear search'));
  focusSearchField();

  expect(await screen.findByText('바다')).toBeOnTheScreen();
});

test('recent searches are the last 10 distinct queries, newest first', async () => {
  await renderHistory(storageKeys.recentSearches, [...'abcdefghijkc']);

  const labels = await screen.findAllByText(/^[a-k]$/);

  expect(labels.map((label) => label.props.children).join('')).toBe('ckjihgfedb');
});

test('pressing a recent search runs it', async () => {
  await renderHistory(storageKeys.recentSearches, ['moon jar']);

  await userEvent.press(await screen.findByText('moon jar'));

  await expectLastSearch({ query: 'moon jar' });
});

test('a removed search is absent when the history reopens', async () => {
  await renderHistory(storageKeys.recentSearches, ['moon jar', 'sunset']);

  await userEvent.press(await screen.findByLabelText('Remove moon jar'));
  await userEvent.press(screen.getByText('Cancel'));
  focusSearchField();

  expect(await screen.findByText('sunset')).toBeOnTheScreen();
  expect(screen.queryByText('moon jar')).toBeNull();
});

test('an opened work appears under Recently viewed', async () => {
  fakeServer.setRoute('GET /works/work-1', () => createWork());
  await renderExplore();
  await userEvent.press(screen.getByText('Surf at Hyeopjae'));
  await screen.findByText('Oil on canvas');

  await userEvent.press(screen.getByLabelText('Back'));
  fireEvent(await screen.findByRole('searchbox'), 'focus');

  expect(await screen.findByText('Recently viewed')).toBeOnTheScreen();
});

test('Recently viewed omits a work that returns 404', async () => {
  fakeServer.setRoute('GET /works/work-1', () => createWork());
  await renderHistory(storageKeys.recentlyViewedWorks, ['work-1', 'hidden-work']);

  await screen.findByText('Recently viewed');

  expect(screen.getAllByRole('link')).toHaveLength(1);
});
