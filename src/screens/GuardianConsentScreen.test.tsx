import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { fakeServer } from '../../dev/testing/fakeServer';
import { createCurrentUser } from '../../dev/testing/fixtures';
import { pressButton } from '../../dev/testing/pressButton';
import { renderApp } from '../../dev/testing/renderApp';
import type { GuardianConsentRequest } from '../services/api/generated';

const CONSENT_ROUTE = 'PUT /me/guardian-consent';
const CONSENTED_USER = createCurrentUser({ guardianConsent: true });
const WITHDRAWN_USER = createCurrentUser({
  isBrowseOnly: true,
  consentWithdrawnAt: '2026-03-02T09:00:00Z',
});

function serveGuardianEmail(guardianEmail: string) {
  fakeServer.setRoute('GET /me/guardian-consent', () => ({ guardianEmail }));
}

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
    fakeServer.setRoute('GET /me', () => CONSENTED_USER);
    return CONSENTED_USER;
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

test('a corrected guardian email replaces the mistyped one', async () => {
  serveGuardianEmail('gaurdian@example.com');
  fakeServer.setRoute(CONSENT_ROUTE, ({ body }) => {
    serveGuardianEmail((body as GuardianConsentRequest).guardianEmail);
    return CONSENTED_USER;
  });
  await renderApp('guardian-consent', { user: CONSENTED_USER });
  await pressButton('Change or send again');

  fireEvent.changeText(
    await screen.findByDisplayValue('gaurdian@example.com'),
    'guardian@example.com',
  );
  await pressButton('Email my guardian');

  expect(await screen.findByText('guardian@example.com')).toBeOnTheScreen();
});

test('the guardian email cannot be changed after a withdrawal', async () => {
  serveGuardianEmail('guardian@example.com');

  await renderApp('guardian-consent', { user: WITHDRAWN_USER });

  await screen.findByText('guardian@example.com');
  expect(screen.queryByRole('button', { name: 'Change or send again' })).toBeNull();
});

test('withdrawn consent shows an explanation instead of the form', async () => {
  await renderApp('guardian-consent', { user: WITHDRAWN_USER });

  expect(await screen.findByText('Your guardian said no for now')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});
