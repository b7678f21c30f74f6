import { onlineManager } from '@tanstack/react-query';
import { act, render, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeDevice } from './fakeDevice';
import { FAKE_API_URL, fakeServer } from './fakeServer';
import { FakeWebSocket } from './FakeWebSocket';
import { createCurrentUser } from './fixtures';
import { App } from '../../src/App';
import type { CurrentUser, ServerEvent } from '../../src/services/api/generated';
import { type AppServices, createAppServices } from '../../src/services/appServices';
import type { DeviceServices } from '../../src/services/device/types';

interface RenderOptions {
  /** null starts the app as a guest. */
  user?: CurrentUser | null;
  device?: Partial<DeviceServices>;
}

/** Starts the whole app on the screen that the deep link `geolda://<path>` opens. */
export async function renderApp(
  path: string,
  { user = createCurrentUser(), device }: RenderOptions = {},
): Promise<AppServices> {
  if (user) {
    fakeServer.setRoute('GET /me', () => user);
  }
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`geolda://${path}`);
  const credentials = user && { userId: user.id, refreshToken: 'refresh-token' };
  const services = createAppServices(FAKE_API_URL, { ...createFakeDevice(credentials), ...device });
  const view = render(<App services={services} />);
  await view.findAllByLabelText(/^(Home|홈)$/, { includeHiddenElements: true });
  return services;
}

export async function setOnline(isOnline: boolean): Promise<void> {
  await act(async () => onlineManager.setOnline(isOnline));
}

export async function emitServerEvent(event: ServerEvent): Promise<void> {
  const socket = await waitFor(() => FakeWebSocket.getOpenSocket());
  await act(async () => socket.receiveEvent(event));
}
