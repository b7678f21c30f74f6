import { screen, userEvent } from '@testing-library/react-native';

import {
  createDraft,
  fillFields,
  openStep,
  serveEditorRoutes,
} from '../../../../dev/testing/listings';
import { pressButton } from '../../../../dev/testing/pressButton';
import { renderApp } from '../../../../dev/testing/renderApp';

const CURRENT_YEAR = new Date().getFullYear();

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

test.each([
  ['Title', '가'.repeat(61), 'Use at most 60 characters.'],
  ['Medium', '  ', 'This is required.'],
  ['Width', '0', 'Enter at least 0.1.'],
  ['Width', 'large', 'Check this and try again.'],
  ['Height', '', 'Enter both width and height.'],
  ['Year made (optional)', String(CURRENT_YEAR + 1), `Enter at most ${CURRENT_YEAR}.`],
])('%s "%s" shows "%s"', async (label, text, expectedMessage) => {
  serveEditorRoutes();
  await renderApp('editor/work-1');
  await openStep('Details');
  fillFields({ [label]: text });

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
  fillFields({ Price: text });

  await pressButton('Publish');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});
