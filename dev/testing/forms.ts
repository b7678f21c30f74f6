import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { fakeServer } from './fakeServer';
import { pressButton } from './pressButton';

export async function fillFields(textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) {
    await userEvent.paste(await screen.findByLabelText(label), text);
  }
}

export async function selectOption(label: string, value: string): Promise<void> {
  const hasSheet = Platform.OS === 'ios';
  if (hasSheet) {
    await pressButton(new RegExp(`^${label}:`));
  }
  fireEvent(screen.UNSAFE_getByProps({ prompt: label }), 'valueChange', value);
  if (hasSheet) {
    await pressButton('Done');
  }
}

/** Resolves to the body of the latest request to `route`. */
export async function waitForRequestBody(route: string): Promise<unknown> {
  await waitFor(() => expect(fakeServer.getRequests(route)).not.toHaveLength(0));
  return fakeServer.getRequests(route).at(-1)?.body;
}
