import { screen, waitFor } from '@testing-library/react-native';

import { fakeServer, NETWORK_FAILURE } from '../../dev/testing/fakeServer';
import { pressButton } from '../../dev/testing/pressButton';
import { renderApp, setOnline } from '../../dev/testing/renderApp';

async function answerConfirmation(buttonName: string) {
  const services = await renderApp('account/delete');
  await pressButton('Delete my account');
  await pressButton(buttonName);
  return services;
}

test('a confirmed deletion signs out and says that the account is closed', async () => {
  fakeServer.setRoute('DELETE /me', () => null);

  const { session } = await answerConfirmation('Delete');

  await waitFor(() => expect(session.state.getValue().status).toBe('guest'));
  expect(await screen.findByText(/Your account is closed/)).toBeOnTheScreen();
});

test('a cancelled confirmation sends nothing', async () => {
  await answerConfirmation('Cancel');

  expect(fakeServer.getRequests('DELETE /me')).toEqual([]);
});

test('a failed deletion shows the error and keeps the session', async () => {
  fakeServer.setRoute('DELETE /me', () => NETWORK_FAILURE);

  const { session } = await answerConfirmation('Delete');

  expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
  expect(session.state.getValue().status).toBe('signedIn');
});

test('deletion is disabled while offline', async () => {
  await renderApp('account/delete');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});
