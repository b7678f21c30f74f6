import { patchResponse, UNKNOWN_ID } from './captureSteps';
import { type Capture, type CaptureContext, defineCaptures } from './defineCaptures';
import { pressButton } from '../../e2e/support/pressButton';

type PathFinder = (context: CaptureContext) => Promise<string>;
type Interaction = NonNullable<Capture['interact']>;

const EXTREME_FIELDS = {
  title: 'The West Sea at sunset, seen from the last ferry of the year',
  startPrice: 10_000_000,
  minIncrement: 9_000_000,
  highestOffer: 91_000_000,
  currentPrice: 91_000_000,
  minimumAmount: 100_000_000,
  maximumAmount: 100_000_000,
  bidCount: 1234,
};

function findWorkPath(title: string, suffix = ''): PathFinder {
  return async ({ findWork }) => `works/${(await findWork(title)).id}${suffix}`;
}

function findClosedAuctionPath(status: 'won' | 'lost'): PathFinder {
  return async ({ http }) =>
    `works/${(await http.get('/me/offers', { params: { status } })).data.items[0].id}`;
}

const serveExtremeFields = patchResponse(/\/works\/[^/]+$/, () => EXTREME_FIELDS);

const pressOffer: Interaction = (page, text) => pressButton(page, text.auctions.offer.button);

const sunsetPath = findWorkPath('West Sea Sunset');
const orbitPath = findWorkPath('Orbit');

defineCaptures([
  { name: 'auction-outbid', login: 'buyer', path: sunsetPath, endpoint: /^\/works\/[^/]+$/ },
  { name: 'auction-leading', login: 'collector', path: orbitPath },
  { name: 'auction-no-offers', path: findWorkPath('Around the Pole Star') },
  { name: 'auction-won', login: 'collector', path: findClosedAuctionPath('won') },
  { name: 'auction-lost', login: 'buyer', path: findClosedAuctionPath('lost') },
  { name: 'auction-extreme', login: 'collector', path: orbitPath, preparePage: serveExtremeFields },
  {
    name: 'offer-too-low',
    login: 'buyer',
    path: sunsetPath,
    async interact(page, text) {
      await page.getByLabel(text.auctions.offer.amountLabel).fill('122000');
      await pressOffer(page, text);
    },
  },
  {
    name: 'offer-sheet',
    login: 'buyer',
    path: sunsetPath,
    async interact(page, text) {
      await pressOffer(page, text);
      await page.getByRole('switch').click();
    },
  },
  {
    name: 'offer-sheet-extreme',
    login: 'collector',
    path: orbitPath,
    preparePage: serveExtremeFields,
    interact: pressOffer,
  },
  {
    name: 'offer-maximum-sheet',
    login: 'collector',
    path: orbitPath,
    interact: (page, text) => page.getByText(text.auctions.maximum.label).click(),
  },
  {
    name: 'offer-history',
    login: 'buyer',
    path: findWorkPath('West Sea Sunset', '/offers'),
    endpoint: /^\/works\//,
  },
  { name: 'offer-history-empty', path: findWorkPath('Around the Pole Star', '/offers') },
  { name: 'offer-history-not-found', path: `works/${UNKNOWN_ID}/offers` },
  { name: 'my-offers', login: 'collector', path: 'my-offers', endpoint: /^\/me\/offers/ },
  { name: 'my-offers-empty', login: 'newUser', path: 'my-offers' },
  {
    name: 'my-offers-no-matches',
    login: 'newUser',
    path: 'my-offers',
    interact: (page, text) =>
      page.getByRole('radio', { name: text.auctions.myOffers.filters.outbid }).click(),
  },
  { name: 'my-offers-guest', path: 'my-offers' },
]);
