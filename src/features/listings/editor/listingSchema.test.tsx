import { screen, userEvent } from '@testing-library/react-native';

import { FakeFailure, fakeServer } from '../../../../dev/testing/fakeServer';
import { fillFields } from '../../../../dev/testing/forms';
import { createDraft, openStep, serveEditorRoutes } from '../../../../dev/testing/listings';
import { pressButton } from '../../../../dev/testing/pressButton';
import { renderApp } from '../../../../dev/testing/renderApp';

const CURRENT_YEAR = new Date().getFullYear();
const INVALID_YEAR_MESSAGE = `Enter a four-digit year, ${CURRENT_YEAR} or earlier.`;

test('Continue without a photo asks for one', async () => {
  await renderApp('editor');

  await pressButton('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent('Add at least one photo.');
});

test('Save draft on an empty form asks only for the title', async () => {
  await renderApp('editor');

  await pressButton('Save draft');

  expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent('This is required.');
});

test('an error disappears when its field is corrected', async () => {
  await renderApp('editor');
  await pressButton('Save draft');

  await userEvent.type(await screen.findByLabelText('Title'), 'A');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('Publish with a missing category opens the details step', async () => {
  serveEditorRoutes(createDraft({ category: null }));
  await renderApp('editor/work-1');
  await openStep('Price');

  await pressButton('Publish');

  expect(await screen.findByText('Describe the work')).toBeOnTheScreen();
});

test('a 422 for the title opens the details step with a field error', async () => {
  const fields = [{ field: 'title', message: 'is blank after normalization' }];
  serveEditorRoutes();
  fakeServer.setRoute(
    'PATCH /works/work-1',
    () => new FakeFailure(422, 'validationFailed', { fields }),
  );
  await renderApp('editor/work-1');
  await openStep('Price');

  await pressButton('Publish');

  await screen.findByText('Describe the work');
  expect(screen.getByRole('alert')).toHaveTextContent('Check this and try again.');
});

test.each([
  ['Title', '가'.repeat(61), 'Use at most 60 characters.'],
  ['Medium', '  ', 'This is required.'],
  ['Width', '0', 'Enter at least 0.1.'],
  ['Width', '60 x 45', 'Enter just one number.'],
  ['Height', '', 'Enter both width and height.'],
  ['Year made (optional)', String(CURRENT_YEAR + 1), INVALID_YEAR_MESSAGE],
  ['Year made (optional)', '24', INVALID_YEAR_MESSAGE],
])('%s "%s" shows "%s"', async (label, text, expectedMessage) => {
  serveEditorRoutes();
  await renderApp('editor/work-1');
  await openStep('Details');
  await fillFields({ [label]: text });

  await pressButton('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test.each([
  ['', 'This is required.'],
  ['500', 'Enter at least ₩1,000.'],
  ['100000001', 'Enter at most ₩100,000,000.'],
])('the price "%s" shows "%s"', async (text, expectedMessage) => {
  serveEditorRoutes();
  await renderApp('editor/work-1');
  await openStep('Price');
  await fillFields({ Price: text });

  await pressButton('Publish');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});
