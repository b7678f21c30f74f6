import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fakeServer, NETWORK_FAILURE } from '../../dev/testing/fakeServer';
import { createCurrentUser } from '../../dev/testing/fixtures';
import { pressButton } from '../../dev/testing/pressButton';
import { renderApp } from '../../dev/testing/renderApp';

test('a guest can write to the contact address of GET /config', async () => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);
  await renderApp('help', { user: null });

  await pressButton('Write an email');

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:help@geolda.example');
});

test('a phone without an email app is told to copy the address', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no handler for mailto'));
  await renderApp('help');

  await pressButton('Write an email');

  expect(await screen.findByText(/Copy the address instead/)).toBeOnTheScreen();
});

test('a failed GET /config keeps the rules readable', async () => {
  fakeServer.setRoute('GET /config', () => NETWORK_FAILURE);

  await renderApp('help');

  expect(await screen.findByText('Retry')).toBeOnTheScreen();
  expect(screen.getByText('Sell only your own work')).toBeOnTheScreen();
});

test('a hidden user sees the contact section before the rules', async () => {
  await renderApp('help', { user: createCurrentUser({ status: 'hidden' }) });

  await waitFor(() =>
    expect(screen.getAllByText(/^(Contact us|Community rules)$/)[0]).toHaveTextContent(
      'Contact us',
    ),
  );
});
