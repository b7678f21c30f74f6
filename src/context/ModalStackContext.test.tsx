import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { fakeServer } from '../../dev/testing/fakeServer';
import { createWork } from '../../dev/testing/fixtures';
import { pressButton } from '../../dev/testing/pressButton';
import { renderApp } from '../../dev/testing/renderApp';

const moveAccessibilityFocus = jest.fn();

async function openFilterSheet() {
  await renderApp('explore', { device: { moveAccessibilityFocus } });
  await pressButton('Filters');
}

async function openDialogAboveReportSheet() {
  fakeServer.setRoute('GET /works/work-1', () => createWork());
  await renderApp('works/work-1', { device: { moveAccessibilityFocus } });
  await pressButton('Report');
  await userEvent.paste(await screen.findByLabelText('Tell us more'), 'From a poster');
  await pressButton('Close');
}

async function expectFocusedHeading(name: string) {
  const heading = await screen.findByRole('heading', { name });
  // A ref to React Native's mocked View holds the class instance that renders the host element.
  const isFocused = () => moveAccessibilityFocus.mock.lastCall?.[0] === heading.parent?.instance;
  await waitFor(() => expect(isFocused()).toBe(true));
}

/** Unlike isHiddenFromAccessibility, ignores `accessibilityViewIsModal`, which Android lacks. */
function isAriaHidden(element: typeof screen.root | null): boolean {
  return element !== null && (element.props['aria-hidden'] || isAriaHidden(element.parent));
}

test('an open sheet hides the screen from screen readers', async () => {
  await openFilterSheet();

  expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
});

test('closing a sheet exposes the screen again', async () => {
  await openFilterSheet();

  await pressButton('Close');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('opening a sheet moves the focus to its title', async () => {
  await openFilterSheet();

  await expectFocusedHeading('Filters');
});

test('an open dialog hides the sheet under it from screen readers', async () => {
  await openDialogAboveReportSheet();

  const sheet = screen.getByLabelText('Report this work', { includeHiddenElements: true });
  expect(isAriaHidden(sheet)).toBe(true);
});

test('an open dialog hides the backdrop of the sheet under it from screen readers', async () => {
  await openDialogAboveReportSheet();

  const backdrops = screen.getAllByTestId('modal-backdrop', { includeHiddenElements: true });
  expect(backdrops.filter(isAriaHidden).length).toBe(1);
});

test('opening a dialog moves the focus to its title', async () => {
  await openDialogAboveReportSheet();

  await expectFocusedHeading('Discard your changes?');
});

test('closing a dialog returns the focus to the sheet under it', async () => {
  await openDialogAboveReportSheet();
  moveAccessibilityFocus.mockClear();

  await pressButton('Keep editing');

  await expectFocusedHeading('Report this work');
});

test('a sheet that unmounts while open exposes the screen again', async () => {
  await openDialogAboveReportSheet();

  await pressButton('Discard');

  expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
});
