import NetInfo from '@react-native-community/netinfo';
import axios, {
  type AxiosAdapter,
  type AxiosResponse,
  CanceledError,
  type InternalAxiosRequestConfig,
  isCancel,
} from 'axios';

import { getErrorStatus, isNetworkError } from './errors';
import { client } from './generated/client.gen';
import type { Session } from './Session';

const REQUEST_TIMEOUT_MS = 15_000;

/** Wraps the transport with the bearer token and one retry after a 401. */
function createSessionAdapter(apiUrl: string, session: Session): AxiosAdapter {
  const sendRequest = axios.getAdapter(axios.defaults.adapter);

  async function sendWithToken(
    request: InternalAxiosRequestConfig,
    canRetry: boolean,
  ): Promise<AxiosResponse> {
    const stateAtStart = session.state.getValue();
    const accessToken = await session.getAccessToken();
    if (accessToken === null) {
      return sendRequest(request);
    }
    request.headers.setAuthorization(`Bearer ${accessToken}`);
    try {
      return await sendRequest(request).finally(() => {
        if (session.state.getValue() !== stateAtStart) {
          throw new CanceledError('the session ended while the request was in flight');
        }
      });
    } catch (error) {
      if (getErrorStatus(error) !== 401) {
        throw error;
      }
      if (!canRetry) {
        await session.expireSession();
        throw error;
      }
      session.discardAccessToken(accessToken);
      return sendWithToken(request, false);
    }
  }

  return (request) =>
    request.url?.startsWith(`${apiUrl}/auth/`)
      ? sendRequest(request)
      : sendWithToken(request, true);
}

export function configureApiClient(apiUrl: string, session: Session): void {
  const instance = axios.create({
    timeout: REQUEST_TIMEOUT_MS,
    adapter: createSessionAdapter(apiUrl, session),
  });
  instance.interceptors.response.use(undefined, (error: unknown) => {
    if (isNetworkError(error) && !isCancel(error)) {
      void NetInfo.refresh();
    }
    throw error;
  });
  client.setConfig({ baseURL: apiUrl, axios: instance });
}
