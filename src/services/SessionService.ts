import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { ApiClient, type TokenSource } from '../api/client';
import type { Language, Schemas, User } from '../api/types';
import { hasErrorCode } from '../domain/errors';
import type { Platform } from '../platform/types';
import { closeAccount, openAccount, type Account } from './account';

const SESSION_KEY = 'session';

type Session = Schemas['SignInResult'];

export type SessionState =
  | { phase: 'loading' }
  | { phase: 'signedOut'; hasExpired: boolean }
  /** The stored session or the user's database did not open. Nothing was deleted. */
  | { phase: 'failed'; error: unknown }
  | { phase: 'signedIn'; user: User; account: Account };

/** Signs one user in and out, and keeps the session for an offline start. */
export class SessionService {
  readonly state = createStore<SessionState>(() => ({ phase: 'loading' }));
  private readonly publicApi: ApiClient;
  private readonly transitionMutex = new Mutex();
  private session: Session | null = null;

  constructor(private readonly platform: Platform) {
    this.publicApi = new ApiClient(platform.config.apiUrl);
  }

  /** Opens the cached session without the network. It does nothing while a user is signed in. */
  restoreSession(): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      if (this.state.getState().phase === 'signedIn') {
        return;
      }
      try {
        const stored = await this.platform.secureStore.getItem(SESSION_KEY);
        const signedOut = { phase: 'signedOut', hasExpired: false } as const;
        this.state.setState(stored ? await this.openSession(JSON.parse(stored)) : signedOut, true);
      } catch (error) {
        this.state.setState({ phase: 'failed', error }, true);
      }
    });
  }

  requestCode(email: string, language: Language): Promise<void> {
    return this.publicApi.request('post', '/auth/request', { body: { email, language } });
  }

  async verifyCode(email: string, code: string, language: Language): Promise<void> {
    const body = { email, code, language, device_name: this.platform.deviceName };
    await this.storeSession(await this.publicApi.request('post', '/auth/verify', { body }));
    await this.restoreSession();
  }

  /** Caches the profile that the server returned. */
  async setUser(user: User): Promise<void> {
    const state = this.state.getState();
    if (state.phase === 'signedIn' && this.session?.user.id === user.id) {
      this.session.user = user;
      this.state.setState({ ...state, user }, true);
      await this.storeSession(this.session);
    }
  }

  /** Ends the session, also offline. The caller decides whether the local data may be deleted. */
  async signOut({ deletesLocalData }: { deletesLocalData: boolean }): Promise<void> {
    const session = this.session;
    if (!session) {
      return;
    }
    await this.endSession(session, { hasExpired: false, deletesLocalData });
    // Offline, the server's session stays until it expires or is revoked from another device.
    this.publicApi
      .request('post', '/auth/sign-out', { body: { refresh_token: session.refresh_token } })
      .catch(() => undefined);
  }

  private storeSession(session: Session): Promise<void> {
    return this.platform.secureStore.setItem(SESSION_KEY, JSON.stringify(session));
  }

  private async openSession(session: Session): Promise<SessionState> {
    const account = await openAccount(
      this.platform,
      session.user.id,
      this.createTokenSource(session),
    );
    this.session = session;
    return { phase: 'signedIn', user: session.user, account };
  }

  private endSession(
    session: Session,
    options: { hasExpired: boolean; deletesLocalData: boolean },
  ): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      const state = this.state.getState();
      if (this.session !== session || state.phase !== 'signedIn') {
        return;
      }
      await this.platform.secureStore.removeItem(SESSION_KEY);
      this.session = null;
      this.state.setState({ phase: 'signedOut', hasExpired: options.hasExpired }, true);
      await closeAccount(state.account);
      await this.platform.notifications.replaceReminders([]);
      if (options.deletesLocalData) {
        await this.platform.storage.deleteUserData(session.user.id);
      }
    });
  }

  /** The tokens are bound to `session`, so one account's requests never carry another's token. */
  private createTokenSource(session: Session): TokenSource {
    let pendingRefresh: Promise<void> | null = null;
    return {
      getAccessToken: () => session.access_token,
      refreshAccessToken: async rejectedToken => {
        if (rejectedToken === session.access_token) {
          pendingRefresh ??= this.refreshSession(session).finally(() => {
            pendingRefresh = null;
          });
          await pendingRefresh;
        }
      },
    };
  }

  private async refreshSession(session: Session): Promise<void> {
    try {
      const body = { refresh_token: session.refresh_token };
      session.access_token = (
        await this.publicApi.request('post', '/auth/refresh', { body })
      ).access_token;
    } catch (error) {
      if (hasErrorCode(error, 'invalid_refresh_token')) {
        // Not awaited: closing the account waits for the sync that asked for this refresh.
        void this.endSession(session, { hasExpired: true, deletesLocalData: false });
      }
      throw error;
    }
  }
}
