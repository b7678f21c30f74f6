import { screen } from '@testing-library/react-native';

import { renderChat, serveChat } from '../../../dev/testing/chat';
import { createCurrentUser } from '../../../dev/testing/fixtures';

const MINOR_NOTICE = /^Let a parent or guardian handle money/;

async function renderNewChat(age: number, guardianConsent: boolean) {
  const birthYear = new Date().getFullYear() - age;
  serveChat([], { id: null });
  await renderChat({ user: createCurrentUser({ birthYear, guardianConsent }) });
}

test('age=12 with guardianConsent=true shows the minor notice', async () => {
  await renderNewChat(12, true);

  expect(screen.getByText(MINOR_NOTICE)).toBeOnTheScreen();
});

test.each([
  [15, true],
  [30, false],
])('age=%i with guardianConsent=%s shows only the general notice', async (age, guardianConsent) => {
  await renderNewChat(age, guardianConsent);

  expect(screen.getByText(/^Geolda records your agreement only/)).toBeOnTheScreen();
  expect(screen.queryByText(MINOR_NOTICE)).not.toBeOnTheScreen();
});
