import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { FakeFailure, fakeServer } from '../../dev/testing/fakeServer';
import { createPage, createWork } from '../../dev/testing/fixtures';
import { renderApp, setOnline } from '../../dev/testing/renderApp';
import { expectLastSearch, renderExplore } from '../../dev/testing/workSearch';
import { WorkGrid } from '../components/works/WorkGrid';

test('typing a word sends one search', async () => {
  await renderExplore();

  await userEvent.type(screen.getByRole('searchbox'), 'moon');

  await expectLastSearch({ query: 'moon' });
  expect(fakeServer.getRequests('GET /works').filter(({ query }) => query.query)).toHaveLength(1);
});

test('a keystroke does not re-render the grid', async () => {
  await renderExplore();
  const previousProps = screen.UNSAFE_getByType(WorkGrid).props;

  fireEvent.changeText(screen.getByRole('searchbox'), 'm');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('m');
  expect(screen.UNSAFE_getByType(WorkGrid).props).toBe(previousProps);
});

test.each([
  ['an incomplete last syllable', '달항ㅇ', '달항'],
  ['an incomplete Cheonjiin vowel', '한강 ㄴ\u318D', '한강'],
  ['pasted NFD text', ' 노을 '.normalize('NFD'), '노을'],
  ['more than 100 characters', '가'.repeat(150), '가'.repeat(100)],
])('%s is normalized before the search', async (_description, text, expectedQuery) => {
  await renderExplore();

  await userEvent.paste(screen.getByRole('searchbox'), text);

  await expectLastSearch({ query: expectedQuery });
});

test('the back button closes the search history', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderExplore();
  fireEvent(screen.getByRole('searchbox'), 'focus');
  await screen.findByText('What are you looking for?');

  await act(async () =>
    addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }),
  );

  expect(await screen.findByRole('button', { name: 'Filters' })).toBeOnTheScreen();
});

test('choosing a sort searches with it', async () => {
  await renderExplore();

  await userEvent.press(screen.getByLabelText('Sort by: Newest'));
  await userEvent.press(await screen.findByText('Lowest price'));

  await expectLastSearch({ sort: 'priceAsc' });
});

test('Clear filters in the empty state resets the query and the category', async () => {
  await renderApp('explore?category=craft');
  await userEvent.paste(await screen.findByRole('searchbox'), 'lighthouse');
  await expectLastSearch({ category: 'craft', query: 'lighthouse' });

  await userEvent.press(await screen.findByText('Clear filters'));

  await expectLastSearch({});
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});

test('a deep link with an unknown category lists every work', async () => {
  await renderApp('explore?category=music');

  await expectLastSearch({});
});

test('switching tabs keeps the category', async () => {
  await renderApp('explore?category=craft');
  await userEvent.press(await screen.findByRole('radio', { name: 'Painting' }));

  await userEvent.press(screen.getByRole('tab', { name: 'Home' }));
  await userEvent.press(screen.getByRole('tab', { name: 'Explore' }));

  expect(await screen.findByRole('radio', { name: 'Painting' })).toBeChecked();
});

test('Retry reloads a failed search', async () => {
  fakeServer.setRoute('GET /works', () => new FakeFailure(500, 'internalError'));
  await renderApp('explore');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  fakeServer.setRoute('GET /works', () => createPage([createWork()]));

  await userEvent.press(retryButton);

  expect(await screen.findByText('Surf at Hyeopjae')).toBeOnTheScreen();
});

test('keeps the results under the banner while offline', async () => {
  await renderExplore();

  await setOnline(false);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Surf at Hyeopjae')).toBeOnTheScreen();
});
