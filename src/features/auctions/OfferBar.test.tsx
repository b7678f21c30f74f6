import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { advanceTime } from '../../../dev/testing/advanceTime';
import {
  createOfferEvent,
  getTimeAfter,
  LEADING_VIEWER,
  renderAuction,
} from '../../../dev/testing/auctionFixtures';
import { FakeFailure, fakeServer, NETWORK_FAILURE } from '../../../dev/testing/fakeServer';
import { pressButton } from '../../../dev/testing/pressButton';
import { emitServerEvent, setOnline } from '../../../dev/testing/renderApp';
import type { OfferRequest } from '../../services/api/generated';

jest.mock('expo-haptics');

const OFFER_ROUTE = 'POST /works/work-1/offers';
const ACCEPTED_TEXT = 'Offer placed. You’re leading at ₩125,000.';
const NETWORK_ERROR_TEXT = 'Check your connection and try again.';

function serveResult(overrides = { highestOffer: 125_000, isHighestBidder: true }) {
  fakeServer.setRoute(OFFER_ROUTE, () => createOfferEvent(overrides));
}

function getSentOffers() {
  return fakeServer.getRequests(OFFER_ROUTE).map(({ body }) => body as OfferRequest);
}

function typeAmount(text: string) {
  fireEvent.changeText(screen.getByLabelText('Your offer'), text);
}

async function submitOffer(price = '₩125,000') {
  await pressButton('Offer');
  await pressButton(`Offer ${price}`);
}

async function enableMaximum() {
  await pressButton('Offer');
  await userEvent.press(await screen.findByRole('switch', { name: 'Keep offering for me' }));
}

describe('the amount field', () => {
  test('follows the minimum until it is edited', async () => {
    await renderAuction();

    await emitServerEvent(createOfferEvent());

    expect(await screen.findByDisplayValue('145,000')).toBeOnTheScreen();
  });

  test.each(['13', ''])('keeps the typed text %p when an offer comes in', async (text) => {
    await renderAuction();
    typeAmount(text);

    await emitServerEvent(createOfferEvent());

    await screen.findByText('Minimum offer ₩145,000');
    expect(screen.getByLabelText('Your offer')).toHaveDisplayValue(text);
  });

  test('states the minimum once after an amount below it', async () => {
    await renderAuction();
    typeAmount('122000');

    await pressButton('Offer');

    expect(screen.getAllByText(/₩125,000/)).toHaveLength(1);
  });

  test.each([
    ['122000', 'The minimum offer is ₩125,000.'],
    ['', 'The minimum offer is ₩125,000.'],
    ['100000001', 'Enter at most ₩100,000,000.'],
  ])('refuses %p with %p', async (text, expectedError) => {
    await renderAuction();
    typeAmount(text);

    await pressButton('Offer');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });
});

describe('sending an offer', () => {
  test('an accepted offer gives success haptics', async () => {
    serveResult();
    await renderAuction();

    await submitOffer();

    await screen.findByText(ACCEPTED_TEXT);
    expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  });

  test('an offer answered by a maximum names the new price', async () => {
    serveResult({ highestOffer: 130_000, isHighestBidder: false });
    await renderAuction();

    await submitOffer();

    expect(
      await screen.findByText(/automatic offer raised the price to ₩130,000/),
    ).toBeOnTheScreen();
  });

  test('a 409 says that another offer came in and keeps the typed amount', async () => {
    const failure = new FakeFailure(409, 'offerTooLow', { minimumAmount: 130_000 });
    fakeServer.setRoute(OFFER_ROUTE, () => failure);
    await renderAuction();
    typeAmount('126000');

    await submitOffer('₩126,000');

    await screen.findByText('Another offer came in; the new minimum is ₩130,000.');
    expect(screen.getByLabelText('Your offer')).toHaveDisplayValue('126,000');
  });

  test('an incoming offer does not change the amount that awaits confirmation', async () => {
    await renderAuction();
    await pressButton('Offer');

    await emitServerEvent(createOfferEvent());

    await screen.findByText(/^Highest ₩140,000/);
    expect(screen.getByRole('button', { name: 'Offer ₩125,000' })).toBeOnTheScreen();
  });

  test('a retry after a lost response repeats the clientId', async () => {
    fakeServer.setRoute(OFFER_ROUTE, () => NETWORK_FAILURE);
    await renderAuction();
    await submitOffer();
    await screen.findByText(NETWORK_ERROR_TEXT, { includeHiddenElements: true });
    serveResult();

    await pressButton('Offer ₩125,000');

    await screen.findByText(ACCEPTED_TEXT);
    const [firstOffer, retry] = getSentOffers();
    expect(firstOffer?.clientId).toBeDefined();
    expect(retry?.clientId).toBe(firstOffer?.clientId);
  });

  test('a changed amount after a failure gets a new clientId', async () => {
    fakeServer.setRoute(OFFER_ROUTE, () => NETWORK_FAILURE);
    await renderAuction();
    await submitOffer();
    await pressButton('Close');
    fireEvent.changeText(await screen.findByLabelText('Your offer'), '130000');

    await submitOffer('₩130,000');

    await waitFor(() => expect(getSentOffers()).toHaveLength(2));
    const [firstOffer, secondOffer] = getSentOffers();
    expect(secondOffer?.clientId).not.toBe(firstOffer?.clientId);
  });

  test('a guest is sent to Sign in', async () => {
    await renderAuction({}, { user: null });

    await pressButton('Offer');

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });

  test('Offer is disabled while offline', async () => {
    await renderAuction();

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Offer' })).toBeDisabled();
  });

  test('Offer disappears at endsAt, before the auction is closed', async () => {
    await renderAuction({ endsAt: getTimeAfter(5) });

    await advanceTime(6000);

    expect(screen.queryByRole('button', { name: 'Offer' })).not.toBeOnTheScreen();
  });
});

describe('the maximum', () => {
  test('is sent with the offer', async () => {
    serveResult();
    await renderAuction();
    await enableMaximum();
    await pressButton('+50,000');

    await pressButton('Offer ₩125,000');

    await screen.findByText(ACCEPTED_TEXT);
    expect(getSentOffers()).toMatchObject([{ amount: 125_000, maximumAmount: 185_000 }]);
  });

  test('is refused below the offer', async () => {
    await renderAuction();
    await enableMaximum();
    fireEvent.changeText(screen.getByLabelText('Your limit'), '124000');

    await pressButton('Offer ₩125,000');

    expect(await screen.findByText('Enter at least ₩125,000.')).toBeOnTheScreen();
  });

  test('that the leader typed is saved although an offer came in meanwhile', async () => {
    const route = 'PUT /works/work-1/offers/maximum';
    fakeServer.setRoute(route, () => null);
    await renderAuction(LEADING_VIEWER);
    await pressButton('Offer automatically');
    fireEvent.changeText(await screen.findByLabelText('Your limit'), '200000');
    await emitServerEvent(createOfferEvent({ isHighestBidder: true }));

    await pressButton('Save limit');

    await screen.findByText('Your limit is saved.');
    expect(fakeServer.getRequests(route)).toMatchObject([{ body: { maximumAmount: 200_000 } }]);
  });

  test('can be removed by the leader', async () => {
    fakeServer.setRoute('DELETE /works/work-1/offers/maximum', () => null);
    await renderAuction({ ...LEADING_VIEWER, maximumAmount: 200_000 });
    await pressButton('Change your limit of ₩200,000');

    await pressButton('Remove limit');

    expect(await screen.findByText(/^Your limit is removed/)).toBeOnTheScreen();
  });
});
