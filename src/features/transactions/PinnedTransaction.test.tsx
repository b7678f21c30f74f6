import { screen, userEvent } from '@testing-library/react-native';

import { renderChat, serveChat } from '../../../dev/testing/chat';
import { fakeServer } from '../../../dev/testing/fakeServer';
import { createTransaction, serveTransaction } from '../../../dev/testing/tradeFixtures';

test('pressing the transaction pinned in Chat opens it', async () => {
  serveChat([]);
  serveTransaction();
  fakeServer.setRoute('GET /users/artist-1/open-transaction', () => ({
    transaction: createTransaction(),
  }));
  await renderChat();

  await userEvent.press(await screen.findByRole('link', { name: /Surf at Hyeopjae/ }));

  expect(await screen.findByText('Purchase requested')).toBeOnTheScreen();
});
