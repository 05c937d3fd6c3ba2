import { type ProfileResponse, signInWithGoogle, signOut } from '@yaylov/api-client';
import { Mutex } from 'async-mutex';

import { type ApiConnection, createHttpClient } from '../api';
import type { Services, Unsubscribe } from '../services/types';
import { type Account, type AccountServices, deleteAccountData, openAccount } from '../sync';
import { ActiveSession } from './activeSession';
import { readStoredSession, type StoredSession, writeStoredSession } from './storedSession';

export type SessionServices = AccountServices &
  Pick<Services, 'apiUrl' | 'googleSignIn' | 'secureStorage'>;

export type SessionState =
  | { status: 'restoring'; profile: null; hasExpired: false }
  /** `hasExpired`: the server ended the session, not the user. */
  | { status: 'signedOut'; profile: null; hasExpired: boolean }
  | { status: 'signedIn'; profile: ProfileResponse; hasExpired: false };

/** Signs in and out, keeps the session in secure storage, and opens its account's data. */
export class SessionManager {
  private state: SessionState = { status: 'restoring', profile: null, hasExpired: false };
  private session: ActiveSession | null = null;
  /** Outlives the session, because a deletion request ends the session on the server. */
  private lastAccountId: string | null = null;
  private account: Account | null = null;
  private readonly publicConnection: ApiConnection;
  private readonly listeners = new Set<() => void>();
  private readonly storageMutex = new Mutex();
  private readonly accountMutex = new Mutex();

  constructor(
    private readonly services: SessionServices,
    /** Called at each sign-in and sign-out, before the listeners. */
    private readonly onConnectionChange?: (connection: ApiConnection) => void,
  ) {
    this.publicConnection = { axios: createHttpClient(), baseURL: services.apiUrl };
  }

  readonly getState = (): SessionState => this.state;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Throws when nobody is signed in. */
  getSession(): ActiveSession {
    if (!this.session) {
      throw new Error(`There is no session: the status is "${this.state.status}".`);
    }
    return this.session;
  }

  /** Resumes the stored session without any request. */
  async restore(): Promise<void> {
    const { secureStorage, crashReporter } = this.services;
    const storedSession = await readStoredSession(secureStorage).catch((error: unknown) => {
      crashReporter.recordError(error);
      return null;
    });
    this.setSession(storedSession && this.createSession(storedSession));
  }

  /** Resolves to false when the user cancels Google's account chooser. */
  readonly signIn = async (language: ProfileResponse['language']): Promise<boolean> => {
    const idToken = await this.services.googleSignIn.signIn();
    if (idToken === null) {
      return false;
    }
    const { data } = await signInWithGoogle({ ...this.publicConnection, body: { idToken } });
    const session = this.createSession({
      ...data,
      refreshedAt: this.services.clock.getTime(),
      unsentLanguage: data.profile.language === language ? null : language,
    });
    await this.persist(session.data);
    this.setSession(session);
    return true;
  };

  /** Works offline. Unsent changes stay in the account's database for its next sign-in. */
  readonly signOut = async (): Promise<void> => {
    const refreshToken = this.session?.data.refreshToken;
    this.setSession(null);
    await this.persist(null);
    if (refreshToken) {
      // Neither failure can be acted on: the phone has already forgotten the tokens.
      void Promise.allSettled([
        signOut({ ...this.publicConnection, body: { refreshToken } }),
        this.services.googleSignIn.signOut(),
      ]);
    }
  };

  /** Signs out and deletes the account's database and photos from this phone. */
  async eraseAccount(): Promise<void> {
    const accountId = this.lastAccountId;
    await this.signOut();
    await this.closeAccount();
    if (accountId) {
      await this.accountMutex.runExclusive(() => deleteAccountData(this.services, accountId));
    }
  }

  /** Opens the signed-in account's data. One account is open at a time. */
  openAccount(): Promise<Account> {
    const { data, connection } = this.getSession();
    return this.accountMutex.runExclusive(async () => {
      await this.releaseAccount();
      this.account = await openAccount(this.services, data.profile.id, connection);
      return this.account;
    });
  }

  closeAccount(): Promise<void> {
    return this.accountMutex.runExclusive(() => this.releaseAccount());
  }

  private async releaseAccount(): Promise<void> {
    const { account } = this;
    this.account = null;
    await account?.close();
  }

  /** A response that arrives after its session has ended changes nothing. */
  private createSession(data: StoredSession): ActiveSession {
    const session: ActiveSession = new ActiveSession(data, {
      publicConnection: this.publicConnection,
      clock: this.services.clock,
      onChange: async () => {
        if (this.session === session) {
          this.setState({ status: 'signedIn', profile: session.data.profile, hasExpired: false });
          await this.persist(session.data);
        }
      },
      onRefusal: async () => {
        if (this.session === session) {
          this.setSession(null, { hasExpired: true });
          await this.persist(null);
        }
      },
    });
    return session;
  }

  private setSession(session: ActiveSession | null, { hasExpired = false } = {}): void {
    this.session = session;
    this.lastAccountId = session?.data.profile.id ?? this.lastAccountId;
    this.onConnectionChange?.(session?.connection ?? this.publicConnection);
    this.setState(
      session
        ? { status: 'signedIn', profile: session.data.profile, hasExpired: false }
        : { status: 'signedOut', profile: null, hasExpired },
    );
  }

  private setState(state: SessionState): void {
    this.state = state;
    for (const listener of this.listeners) {
      listener();
    }
  }

  private persist(data: StoredSession | null): Promise<void> {
    return this.storageMutex.runExclusive(() =>
      writeStoredSession(this.services.secureStorage, data),
    );
  }
}
