import { CanceledError } from 'axios';
import { jwtDecode } from 'jwt-decode';

import { getErrorStatus } from './errors';
import { type AuthResult, refreshAccessToken, signOut } from './generated';
import { Store } from '../../utils/Store';
import type { Credentials, TokenStore } from '../device/types';

const EXPIRY_MARGIN_MS = 30_000;

export interface SessionState {
  /** `expired` is a guest whose tokens the server refused. */
  status: 'loading' | 'guest' | 'expired' | 'signedIn';
  userId: string | null;
}

interface AccessToken {
  value: string;
  renewAt: number;
}

function parseAccessToken(value: string): AccessToken {
  // The lifetime is used instead of `exp` itself, because the device's clock may be wrong.
  const { exp, iat } = jwtDecode<{ exp: number; iat: number }>(value);
  return { value, renewAt: Date.now() + (exp - iat) * 1000 - EXPIRY_MARGIN_MS };
}

/** The signed-in account and its tokens. Only the refresh token is stored. */
export class Session {
  readonly state = new Store<SessionState>({ status: 'loading', userId: null });
  private credentials: Credentials | null = null;
  private accessToken: AccessToken | null = null;
  private pendingRefresh: Promise<string> | null = null;

  constructor(
    private readonly tokenStore: TokenStore,
    private readonly deleteAccountData: () => Promise<void>,
  ) {}

  async restoreCredentials(): Promise<void> {
    try {
      this.credentials = await this.tokenStore.readCredentials();
    } finally {
      const userId = this.credentials?.userId ?? null;
      this.state.setValue({ status: userId ? 'signedIn' : 'guest', userId });
    }
  }

  async signIn({ accessToken, refreshToken, user }: AuthResult): Promise<void> {
    // A deep link can open Sign in while another account's data is on the device.
    if (this.credentials && this.credentials.userId !== user.id) {
      await this.signOut();
    }
    const credentials = { userId: user.id, refreshToken };
    await this.tokenStore.writeCredentials(credentials);
    this.credentials = credentials;
    this.pendingRefresh = null;
    this.accessToken = parseAccessToken(accessToken);
    this.state.setValue({ status: 'signedIn', userId: user.id });
  }

  async signOut(): Promise<void> {
    const refreshToken = this.credentials?.refreshToken;
    if (refreshToken) {
      // Signing out must work offline, so a failed revocation is ignored.
      void signOut({ body: { refreshToken }, throwOnError: false });
    }
    await this.endSession('guest');
  }

  async expireSession(): Promise<void> {
    await this.endSession('expired');
  }

  /** Resolves to null for a guest. Concurrent callers share one refresh. */
  async getAccessToken(): Promise<string | null> {
    if (!this.credentials) {
      return null;
    }
    if (this.accessToken && Date.now() < this.accessToken.renewAt) {
      return this.accessToken.value;
    }
    this.pendingRefresh ??= this.renewAccessToken(this.credentials);
    return this.pendingRefresh;
  }

  /** Discards a token that the server refused, unless it was already replaced. */
  discardAccessToken(value: string): void {
    if (this.accessToken?.value === value) {
      this.accessToken = null;
    }
  }

  private async renewAccessToken(credentials: Credentials): Promise<string> {
    const body = { refreshToken: credentials.refreshToken };
    const result = await refreshAccessToken({ body, throwOnError: false });
    if (credentials !== this.credentials) {
      throw new CanceledError('the session ended during the token refresh');
    }
    this.pendingRefresh = null;
    if (result.data) {
      this.accessToken = parseAccessToken(result.data.accessToken);
      return this.accessToken.value;
    }
    if (getErrorStatus(result) === 401) {
      await this.expireSession();
    }
    throw result;
  }

  private async endSession(status: 'guest' | 'expired'): Promise<void> {
    this.credentials = null;
    this.accessToken = null;
    this.pendingRefresh = null;
    // `loading` unmounts every screen, so none can write account data during the deletion.
    this.state.setValue({ status: 'loading', userId: null });
    try {
      await this.tokenStore.deleteCredentials().finally(this.deleteAccountData);
    } finally {
      this.state.setValue({ status, userId: null });
    }
  }
}
