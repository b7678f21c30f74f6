import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import axios, { type AxiosInstance } from 'axios';

import logins from '../../dev/logins.json';
import type { AuthResult, SignUpRequest, WorkDetail } from '../../src/services/api/generated';

/** Opens a connection per request, because uvicorn may close an idle one just as it is reused. */
export function createHttpClient(
  apiUrl: string,
  headers: Record<string, string> = {},
): AxiosInstance {
  return axios.create({ baseURL: apiUrl, headers: { ...headers, Connection: 'close' } });
}

/** A signed-in account that arranges a test's data through the real API. */
export class ApiUser {
  readonly id: string;
  readonly email: string;
  readonly password = logins.password;
  readonly refreshToken: string;
  readonly http: AxiosInstance;

  private constructor(apiUrl: string, { accessToken, refreshToken, user }: AuthResult) {
    this.id = user.id;
    this.email = user.email;
    this.refreshToken = refreshToken;
    this.http = createHttpClient(apiUrl, { Authorization: `Bearer ${accessToken}` });
  }

  static async signUp(
    apiUrl: string,
    displayName: string,
    overrides: Partial<SignUpRequest> = {},
  ): Promise<ApiUser> {
    const body = {
      email: `${randomUUID()}@example.com`,
      password: logins.password,
      displayName,
      region: 'seoul',
      language: 'en',
      ...overrides,
    };
    return new ApiUser(apiUrl, (await createHttpClient(apiUrl).post('/auth/signup', body)).data);
  }

  static async signIn(apiUrl: string, email: string): Promise<ApiUser> {
    const body = { email, password: logins.password };
    return new ApiUser(apiUrl, (await createHttpClient(apiUrl).post('/auth/login', body)).data);
  }

  static async restoreSession(apiUrl: string, refreshToken: string): Promise<ApiUser> {
    const response = await createHttpClient(apiUrl).post('/auth/refresh', { refreshToken });
    return new ApiUser(apiUrl, response.data);
  }

  async uploadArtwork(fileName: string, purpose = 'work'): Promise<string> {
    const form = new FormData();
    form.append('purpose', purpose);
    form.append('file', new Blob([await readFile(`dev/artworks/${fileName}`)]));
    return (await this.http.post('/media', form)).data.path;
  }

  /** Publishes a fixed-price work at 50,000 KRW unless `overrides` say otherwise. */
  async publishWork(
    overrides: Record<string, unknown> = {},
    fileName = 'hyeopjae_surf.jpg',
  ): Promise<WorkDetail> {
    const { data: draft } = await this.http.post('/works', {
      title: 'Surf at Hyeopjae',
      category: 'painting',
      medium: 'Oil on canvas',
      widthCm: 80,
      heightCm: 60,
      region: 'jeju',
      saleType: 'fixed',
      price: 50_000,
      imagePaths: [await this.uploadArtwork(fileName)],
      ...overrides,
    });
    return (await this.http.post(`/works/${draft.id}/publish`)).data;
  }
}
