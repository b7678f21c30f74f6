import { screen, userEvent } from '@testing-library/react-native';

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

export async function addPhoto(source = 'Choose from library'): Promise<void> {
  await pressButton('Add photo');
  await pressButton(source);
}
