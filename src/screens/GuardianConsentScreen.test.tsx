import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { fakeServer } from '../../dev/testing/fakeServer';
import { createCurrentUser } from '../../dev/testing/fixtures';
import { pressButton } from '../../dev/testing/pressButton';
import { renderApp } from '../../dev/testing/renderApp';

const CONSENT_ROUTE = 'PUT /me/guardian-consent';

async function submitForm(guardianEmail: string, { isChecked = true } = {}) {
  await renderApp('guardian-consent', { user: createCurrentUser({ isBrowseOnly: true }) });
  fireEvent.changeText(await screen.findByLabelText('Parent or guardian’s email'), guardianEmail);
  if (isChecked) {
    await userEvent.press(screen.getByRole('checkbox'));
  }
  await pressButton('Email my guardian');
}

test('the checkbox and a guardian email grant consent', async () => {
  fakeServer.setRoute(CONSENT_ROUTE, () => {
    const user = createCurrentUser({ guardianConsent: true });
    fakeServer.setRoute('GET /me', () => user);
    return user;
  });

  await submitForm(' guardian@example.com ');

  expect(await screen.findByText('You’re all set')).toBeOnTheScreen();
  expect(fakeServer.getRequests(CONSENT_ROUTE)[0]?.body).toEqual({
    guardianConsent: true,
    guardianEmail: 'guardian@example.com',
  });
});

test('an unchecked box shows an error and sends nothing', async () => {
  await submitForm('guardian@example.com', { isChecked: false });

  expect(await screen.findByText('Tick the box once they have said yes.')).toBeOnTheScreen();
  expect(fakeServer.getRequests(CONSENT_ROUTE)).toEqual([]);
});

test('the user’s own email shows an error under the field', async () => {
  await submitForm('Buyer@example.com');

  expect(await screen.findByText('Enter their email, not your own.')).toBeOnTheScreen();
});

test('withdrawn consent shows an explanation instead of the form', async () => {
  const user = createCurrentUser({
    isBrowseOnly: true,
    consentWithdrawnAt: '2026-03-02T09:00:00Z',
  });

  await renderApp('guardian-consent', { user });

  expect(await screen.findByText('Your guardian said no for now')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});
