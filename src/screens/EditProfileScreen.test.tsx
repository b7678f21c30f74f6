import { screen, userEvent } from '@testing-library/react-native';

import { fakeServer, NETWORK_FAILURE } from '../../dev/testing/fakeServer';
import { createCurrentUser, createImage } from '../../dev/testing/fixtures';
import { fillFields, selectOption, waitForRequestBody } from '../../dev/testing/forms';
import { decodeFakeImage } from '../../dev/testing/photoMocks';
import { pressButton } from '../../dev/testing/pressButton';
import { emitServerEvent, renderApp } from '../../dev/testing/renderApp';

async function saveProfile() {
  await pressButton('Save');
  return waitForRequestBody('PATCH /me');
}

async function pickAvatar() {
  await pressButton('Add photo');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Remove photo' });
}

test('saving sends the edited fields and omits an unchanged avatar', async () => {
  await renderApp('edit-profile');
  await fillFields({ 'Display name': ' Red Door ', Bio: 'Ink' });
  await selectOption('Region', 'busan');
  await userEvent.press(await screen.findByRole('switch', { name: 'Artist profile' }));

  expect(await saveProfile()).toEqual({
    displayName: 'Red Door',
    bio: 'Ink',
    region: 'busan',
    isArtist: true,
  });
});

test('My Page shows the new name after a save', async () => {
  await renderApp('my-page');
  await pressButton('Edit profile');
  await fillFields({ 'Display name': 'Red Door' });
  fakeServer.setRoute('GET /me', () => createCurrentUser({ displayName: 'Red Door' }));

  await saveProfile();

  expect(await screen.findByText('Red Door')).toBeOnTheScreen();
});

test('a name at its limit accepts the jamo that completes its last syllable', async () => {
  await renderApp('edit-profile');
  await fillFields({ 'Display name': '가'.repeat(20) });

  await userEvent.type(screen.getByLabelText('Display name'), 'ㄴ');

  expect(screen.getByLabelText('Display name')).toHaveDisplayValue(`${'가'.repeat(20)}ㄴ`);
  expect(screen.getByText('21 / 20')).toBeOnTheScreen();
});

test.each([
  ['decomposed Hangul syllables', '간'.normalize('NFD')],
  ['emoji', '🎨'],
])('a name of 20 %s is saved', async (_description, character) => {
  await renderApp('edit-profile');
  await fillFields({ 'Display name': character.repeat(20) });

  expect(await saveProfile()).toMatchObject({ displayName: character.normalize().repeat(20) });
});

test('a name of 21 characters shows an error', async () => {
  await renderApp('edit-profile');
  await fillFields({ 'Display name': '가'.repeat(21) });

  await pressButton('Save');

  expect(await screen.findByText('Use at most 20 characters.')).toBeOnTheScreen();
});

test('a picked photo is uploaded and saved as the avatar', async () => {
  fakeServer.setRoute('POST /media', () => createImage('avatar-1'));
  await renderApp('edit-profile');
  await pickAvatar();

  expect(await saveProfile()).toMatchObject({ avatarPath: 'avatar-1' });
});

test('Save is disabled while a picked photo is being compressed', async () => {
  decodeFakeImage.mockReturnValueOnce(new Promise(() => {}));
  await renderApp('edit-profile');
  await pressButton('Add photo');

  await pressButton('Choose from library');

  expect(await screen.findByRole('button', { name: 'Save', disabled: true })).toBeOnTheScreen();
});

test('a failed upload shows an error and keeps the photo for a retry', async () => {
  fakeServer.setRoute('POST /media', () => NETWORK_FAILURE);
  await renderApp('edit-profile');
  await pickAvatar();
  await pressButton('Save');
  await screen.findByText('Check your connection and try again.');

  fakeServer.setRoute('POST /media', () => createImage('avatar-1'));

  expect(await saveProfile()).toMatchObject({ avatarPath: 'avatar-1' });
});

test('Remove photo saves a null avatarPath', async () => {
  await renderApp('edit-profile', { user: createCurrentUser({ avatarUrl: '/media/a/480.webp' }) });

  await pressButton('Remove photo');

  expect(await saveProfile()).toMatchObject({ avatarPath: null });
});

test('a refetch updates untouched fields and keeps typed text', async () => {
  await renderApp('edit-profile');
  await fillFields({ Bio: 'Ink' });
  fakeServer.setRoute('GET /me', () => createCurrentUser({ displayName: 'Red Door' }));

  await emitServerEvent({ type: 'badge.update' });

  expect(await screen.findByDisplayValue('Red Door')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Ink');
});

test('going back with an edit asks first', async () => {
  await renderApp('edit-profile');
  await fillFields({ Bio: 'Ink' });

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a guest sees the sign-in state', async () => {
  await renderApp('edit-profile', { user: null });

  expect(await screen.findByText('Sign in to edit your profile')).toBeOnTheScreen();
});
