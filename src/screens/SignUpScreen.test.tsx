import { screen, userEvent } from '@testing-library/react-native';

import { FakeFailure, fakeServer } from '../../dev/testing/fakeServer';
import { fillFields, selectOption, waitForRequestBody } from '../../dev/testing/forms';
import { pressButton } from '../../dev/testing/pressButton';
import { renderApp } from '../../dev/testing/renderApp';

const ROUTE = 'POST /auth/signup';
const MINOR_BIRTH_YEAR = new Date().getFullYear() - 14;

const renderSignUp = () => renderApp('sign-up', { user: null });

async function fillForm(overrides = {}) {
  await fillFields({
    'Display name': 'Blue Door',
    Email: 'buyer@example.com',
    Password: 'a long password',
    ...overrides,
  });
  await selectOption('Region', 'jeju');
}

async function fillFormWithConsent(guardianEmail: string) {
  await fillForm({ 'Birth year': String(MINOR_BIRTH_YEAR) });
  await userEvent.press(await screen.findByRole('checkbox'));
  await fillFields({ 'Parent or guardian’s email': guardianEmail });
}

test('a blank birth year is sent as null, with the language of the app', async () => {
  await renderSignUp();
  await fillForm();

  await pressButton('Sign up');

  expect(await waitForRequestBody(ROUTE)).toEqual({
    email: 'buyer@example.com',
    password: 'a long password',
    displayName: 'Blue Door',
    region: 'jeju',
    language: 'en',
    birthYear: null,
    guardianConsent: false,
    guardianEmail: null,
  });
});

test('signing up closes both Sign up and Sign in', async () => {
  await renderApp('my-page', { user: null });
  await pressButton('Sign in');
  await pressButton('Create an account');
  await fillForm();

  await pressButton('Sign up');

  expect(await screen.findByRole('button', { name: 'Edit profile' })).toBeOnTheScreen();
});

test('a minor with consent sends the guardian’s email', async () => {
  await renderSignUp();
  await fillFormWithConsent('guardian@example.com');

  await pressButton('Sign up');

  expect(await waitForRequestBody(ROUTE)).toMatchObject({
    birthYear: MINOR_BIRTH_YEAR,
    guardianConsent: true,
    guardianEmail: 'guardian@example.com',
  });
});

test('a minor can sign up without consent', async () => {
  await renderSignUp();
  await fillForm({ 'Birth year': String(MINOR_BIRTH_YEAR) });

  await pressButton('Sign up');

  expect(await waitForRequestBody(ROUTE)).toMatchObject({ guardianConsent: false });
});

test.each([
  ['', 'This is required.'],
  ['BUYER@example.com', 'Enter their email, not your own.'],
])('the guardian email "%s" shows "%s"', async (guardianEmail, expectedMessage) => {
  await renderSignUp();
  await fillFormWithConsent(guardianEmail);

  await pressButton('Sign up');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('correcting the birth year to age 15 drops the guardian fields', async () => {
  await renderSignUp();
  await fillFormWithConsent('not an email');
  await fillFields({ 'Birth year': String(MINOR_BIRTH_YEAR - 1) });

  await pressButton('Sign up');

  expect(await waitForRequestBody(ROUTE)).toMatchObject({
    guardianConsent: false,
    guardianEmail: null,
  });
});

test.each(['12', '20140301', 'twelve'])('the birth year "%s" is refused', async (birthYear) => {
  await renderSignUp();
  await fillFields({ 'Birth year': birthYear });

  await pressButton('Sign up');

  expect(await screen.findByText('Enter the year you were born, like 2008.')).toBeOnTheScreen();
});

test('a registered email shows an error under the field', async () => {
  fakeServer.setRoute(ROUTE, () => new FakeFailure(409, 'emailTaken'));
  await renderSignUp();
  await fillForm();

  await pressButton('Sign up');

  expect(await screen.findByRole('alert', { name: /already has an account/ })).toBeOnTheScreen();
});

test('going back with input asks first', async () => {
  await renderSignUp();
  await fillFields({ Email: 'buyer@example.com' });

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('the rules link opens Help', async () => {
  await renderSignUp();

  await pressButton(/Read the rules/);

  expect(await screen.findByRole('heading', { name: 'Help' })).toBeOnTheScreen();
});

test('the optional birth year precedes the required display name', async () => {
  await renderSignUp();

  const [firstLabel] = await screen.findAllByText(/^(Birth year|Display name)$/, {
    includeHiddenElements: true,
  });

  expect(firstLabel).toHaveTextContent('Birth year');
});
