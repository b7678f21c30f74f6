import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { serveArtist } from '../../dev/testing/artistFixtures';
import { FakeFailure, fakeServer, NETWORK_FAILURE } from '../../dev/testing/fakeServer';
import { createImage } from '../../dev/testing/fixtures';
import { pressButton } from '../../dev/testing/pressButton';
import { renderApp } from '../../dev/testing/renderApp';
import { createCommission, serveCommission } from '../../dev/testing/tradeFixtures';

async function renderForm() {
  serveArtist();
  serveCommission();
  fakeServer.setRoute('POST /commissions', () => createCommission());
  await renderApp('artists/artist-1/commission');
}

async function renderFilledForm() {
  await renderForm();
  await userEvent.press(await screen.findByRole('radio', { name: 'Object' }));
  fireEvent.changeText(screen.getByLabelText('Description'), 'A moon jar');
  fireEvent.changeText(screen.getByLabelText('Size'), '40 × 30 cm');
  fireEvent.changeText(screen.getByLabelText('Budget'), '300000');
}

async function addPhoto(uploadResponse: unknown) {
  fakeServer.setRoute('POST /media', () => uploadResponse);
  await pressButton(/Add photo/);
  await pressButton('Choose from library');
  await waitFor(() => expect(fakeServer.getRequests('POST /media')).toHaveLength(1));
}

async function submitForm() {
  await pressButton('Send commission');
  await screen.findByText(/Waiting for Sea Studio to answer/);
  return fakeServer.getRequests('POST /commissions')[0]?.body;
}

test('submitting sends the entered fields', async () => {
  await renderFilledForm();

  expect(await submitForm()).toMatchObject({
    artistId: 'artist-1',
    subjectType: 'object',
    description: 'A moon jar',
    sizeNote: '40 × 30 cm',
    budget: 300_000,
  });
});

test('the picked date is sent as the deadline', async () => {
  await renderFilledForm();

  await pressButton(/^Deadline:/);
  fireEvent(await screen.findByTestId('date-picker'), 'select', new Date(2099, 4, 1));
  if (Platform.OS === 'ios') {
    await pressButton('Done');
  }

  expect(await submitForm()).toMatchObject({ deadline: '2099-05-01' });
});

test('an uploaded photo is sent as a reference image', async () => {
  await renderFilledForm();

  await addPhoto(createImage('reference-1'));

  expect(await submitForm()).toMatchObject({ refImagePaths: ['reference-1'] });
});

test('a failed upload blocks submission with a message', async () => {
  await renderFilledForm();
  await addPhoto(NETWORK_FAILURE);

  await pressButton('Send commission');

  expect(await screen.findByText(/Retry or remove the photos/)).toBeOnTheScreen();
  expect(fakeServer.getRequests('POST /commissions')).toHaveLength(0);
});

test('an empty form marks description, size and budget as required', async () => {
  await renderForm();

  await pressButton('Send commission');

  expect(await screen.findAllByText('This is required.')).toHaveLength(3);
});

test('a refused commission keeps the input', async () => {
  await renderFilledForm();
  fakeServer.setRoute('POST /commissions', () => new FakeFailure(403, 'blocked'));

  await pressButton('Send commission');

  await screen.findByText('This member isn’t accepting messages or trades from you.');
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('A moon jar');
});

test('a retry after a lost response repeats the clientId', async () => {
  await renderFilledForm();
  fakeServer.setRoute('POST /commissions', () => NETWORK_FAILURE);
  await pressButton('Send commission');
  await screen.findByText('Check your connection and try again.');
  fakeServer.setRoute('POST /commissions', () => createCommission());

  await submitForm();

  const [firstRequest, retry] = fakeServer.getRequests('POST /commissions');
  expect(firstRequest?.body).toHaveProperty('clientId', expect.any(String));
  expect(retry?.body).toEqual(firstRequest?.body);
});

test('closing with unsaved input asks first', async () => {
  await renderFilledForm();

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
