import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { fakeServer } from './fakeServer';
import { createImage, createPage, createWork } from './fixtures';
import { pressButton } from './pressButton';
import type { WorkDetail } from '../../src/services/api/generated';

export function createOwnWork(overrides: Partial<WorkDetail> = {}): WorkDetail {
  return createWork({ isOwnWork: true, allowedActions: ['edit', 'withdraw'], ...overrides });
}

export function createDraft(overrides: Partial<WorkDetail> = {}): WorkDetail {
  return createOwnWork({
    status: 'draft',
    allowedActions: ['edit', 'publish', 'delete'],
    ...overrides,
  });
}

/** Serves `work` as work-1. The nth upload gets the path "upload-n". */
export function serveEditorRoutes(work = createDraft()): void {
  fakeServer.setRoute('GET /works/work-1', () => work);
  fakeServer.setRoute('POST /works', () => work);
  fakeServer.setRoute('PATCH /works/work-1', () => work);
  fakeServer.setRoute('POST /works/work-1/publish', () => createOwnWork());
  fakeServer.setRoute('GET /me/listings', () => createPage([work]));
  fakeServer.setRoute('POST /media', () =>
    createImage(`upload-${fakeServer.getRequests('POST /media').length}`),
  );
}

export async function openStep(name: 'Photos' | 'Details' | 'Price'): Promise<void> {
  await userEvent.press(await screen.findByRole('tab', { name: new RegExp(name) }));
}

export function fillFields(textByLabel: Record<string, string>): void {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

export async function chooseCategory(category: string): Promise<void> {
  if (Platform.OS === 'ios') {
    await pressButton(/^Category/);
  }
  fireEvent(screen.UNSAFE_getByProps({ prompt: 'Category' }), 'valueChange', category);
  if (Platform.OS === 'ios') {
    await pressButton('Done');
  }
}

export async function addPhoto(source = 'Choose from library'): Promise<void> {
  await pressButton('Add photo');
  await pressButton(source);
}

export async function findRequestBody(route: string): Promise<unknown> {
  await waitFor(() => expect(fakeServer.getRequests(route)).not.toEqual([]));
  return fakeServer.getRequests(route)[0]?.body;
}
