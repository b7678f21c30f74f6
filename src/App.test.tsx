import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AccessibilityInfo, ScrollView } from 'react-native';

import { advanceTime } from '../dev/testing/advanceTime';
import { createAuction, getTimeAfter } from '../dev/testing/auctionFixtures';
import { fakeServer } from '../dev/testing/fakeServer';
import { createPage } from '../dev/testing/fixtures';
import { renderApp, setOnline } from '../dev/testing/renderApp';

const COUNTDOWN_PATTERN = /^\d\d:\d\d$/;
// Covers the refetch after the socket opens and the throttled write of the cache.
const STARTUP_DURATION_MS = 5000;

async function renderHomeWithAuction() {
  const auction = createAuction({ title: 'Moon Jar', endsAt: getTimeAfter(600) });
  fakeServer.setRoute('GET /works', ({ query }) => createPage(query.saleType ? [] : [auction]));
  await renderApp('');
  await screen.findByText('Moon Jar');
  await advanceTime(STARTUP_DURATION_MS);
}

/** React creates a new props object for each element whose parent re-renders. */
function getListAndCardProps() {
  const elements = [...screen.UNSAFE_getAllByType(ScrollView), screen.getByText('Moon Jar')];
  return elements.map((element) => element.props);
}

test('a cached start shows Home before any response', async () => {
  await renderHomeWithAuction();
  screen.unmount();
  fakeServer.suspendRoutes();

  await renderApp('');

  expect(await screen.findByText('Moon Jar')).toBeOnTheScreen();
});

test('a countdown tick re-renders no list and no card', async () => {
  await renderHomeWithAuction();
  const previousText = screen.getByText(COUNTDOWN_PATTERN).props.children;
  const previousProps = getListAndCardProps();

  await advanceTime(1000);

  expect(screen.getByText(COUNTDOWN_PATTERN)).not.toHaveTextContent(previousText);
  expect(getListAndCardProps().every((props) => previousProps.includes(props))).toBe(true);
});

test('a card loads only the 480 px image', async () => {
  await renderHomeWithAuction();

  const images = screen.getByRole('link', { name: /^Moon Jar/ }).findAllByType(Image);

  expect(images.map((image) => image.props.source.uri)).toEqual([
    expect.stringMatching(/\/480\.webp$/),
  ]);
});

test('a lost connection is announced to screen readers', async () => {
  await renderHomeWithAuction();

  await setOnline(false);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Offline');
});
