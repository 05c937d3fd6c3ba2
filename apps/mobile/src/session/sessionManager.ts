import {
  checkAccountErasure,
  type ProfileResponse,
  requestAccountDeletion,
  signInWithGoogle,
  signOut,
} from '@yaylov/api-client';
import { Emitter } from '@yaylov/common/events';
import { Mutex } from 'async-mutex';

import { type ApiConnection, createHttpClient } from '../api';
import type { Services } from '../services/types';
import { type Account, type AccountServices, deleteAccountData, openAccount } from '../sync';
import { ActiveSession } from './activeSession';
import { addLocalAccountId, listLocalAccountIds, removeLocalAccountId } from './localAccounts';
import { readStoredSession, type StoredSession, writeStoredSession } from './storedSession';

export type SessionServices = AccountServices &
  Pick<Services, 'apiUrl' | 'documents' | 'googleSignIn' | 'secureStorage'>;

/** Why the session ended, unless the user simply signed out. */
export type SignOutCause =
  { type: 'expired' } | { type: 'deletionRequested'; dueAt: string } | { type: 'accountErased' };

export type SessionState =
  | { status: 'restoring'; profile: null; signOutCause: null }
  | { status: 'signedOut'; profile: null; signOutCause: SignOutCause | null }
  | { status: 'signedIn'; profile: ProfileResponse; signOutCause: null };

/** Signs in and out, keeps the session in secure storage, and opens its account's data. */
export class SessionManager {
  private state: SessionState = { status: 'restoring', profile: null, signOutCause: null };
  private session: ActiveSession | null = null;
  private account: Account | null = null;
  private readonly publicConnection: ApiConnection;
  private readonly changes = new Emitter();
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

  readonly subscribe = this.changes.subscribe;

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

  /** Resolves to null when the user cancels Google's account chooser. */
  readonly signIn = async (): Promise<ProfileResponse | null> => {
    const idToken = await this.services.googleSignIn.signIn();
    if (idToken === null) {
      return null;
    }
    const { data } = await signInWithGoogle({ ...this.publicConnection, body: { idToken } });
    const session = this.createSession({
      ...data,
      refreshedAt: this.services.clock.getTime(),
      unsentLanguage: null,
    });
    await this.persist(session.data);
    this.setSession(session);
    return data.profile;
  };

  /** Works offline. Unsent changes stay in the account's database for its next sign-in. */
  readonly signOut = (): Promise<void> => this.endSession(null);

  /** Asks the server to delete the account, signs out, and erases the account from this phone. */
  async requestDeletion(): Promise<void> {
    const { data: profile } = await requestAccountDeletion(this.getSession().connection);
    const dueAt = profile.deletionDueAt;
    await this.endSession(dueAt ? { type: 'deletionRequested', dueAt } : null);
    await this.eraseLocalData(profile.id);
  }

  /**
   * Erases from this phone the signed-out accounts that the server has erased, and returns their
   * number. An account that only awaits deletion stays, because its owner may still cancel.
   */
  async eraseDeletedAccounts(): Promise<number> {
    const localIds = await listLocalAccountIds(this.services.secureStorage);
    const profileIds = localIds.filter((id) => id !== this.state.profile?.id);
    if (profileIds.length === 0) {
      return 0;
    }
    const { data } = await checkAccountErasure({ ...this.publicConnection, body: { profileIds } });
    for (const accountId of data.erasedProfileIds) {
      await this.eraseLocalData(accountId);
    }
    if (data.erasedProfileIds.length > 0 && this.state.status === 'signedOut') {
      this.setState({ ...this.state, signOutCause: { type: 'accountErased' } });
    }
    return data.erasedProfileIds.length;
  }

  /** Opens the signed-in account's data. One account is open at a time. */
  openAccount(): Promise<Account> {
    const { data, connection } = this.getSession();
    return this.accountMutex.runExclusive(async () => {
      await this.releaseAccount();
      await addLocalAccountId(this.services.secureStorage, data.profile.id);
      this.account = await openAccount(this.services, data.profile.id, connection);
      return this.account;
    });
  }

  closeAccount(): Promise<void> {
    return this.accountMutex.runExclusive(() => this.releaseAccount());
  }

  private async endSession(cause: SignOutCause | null): Promise<void> {
    const refreshToken = this.session?.data.refreshToken;
    this.setSession(null, cause);
    await this.persist(null);
    // Neither failure can be acted on: the phone has already forgotten the tokens.
    void Promise.allSettled([
      refreshToken && signOut({ ...this.publicConnection, body: { refreshToken } }),
      this.services.googleSignIn.signOut(),
    ]);
  }

  private eraseLocalData(accountId: string): Promise<void> {
    const { documents, secureStorage } = this.services;
    return this.accountMutex.runExclusive(async () => {
      if (this.account?.id === accountId) {
        await this.releaseAccount();
      }
      // Two checks can overlap, and expo-sqlite refuses to delete a missing database.
      if ((await listLocalAccountIds(secureStorage)).includes(accountId)) {
        await deleteAccountData(this.services, accountId);
        await documents.deleteSharedFiles();
        await removeLocalAccountId(secureStorage, accountId);
      }
    });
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
          this.setState({ status: 'signedIn', profile: session.data.profile, signOutCause: null });
          await this.persist(session.data);
        }
      },
      onRefusal: async () => {
        if (this.session === session) {
          this.setSession(null, { type: 'expired' });
          await this.persist(null);
        }
      },
    });
    return session;
  }

  private setSession(
    session: ActiveSession | null,
    signOutCause: SignOutCause | null = null,
  ): void {
    this.session = session;
    this.onConnectionChange?.(session?.connection ?? this.publicConnection);
    this.setState(
      session
        ? { status: 'signedIn', profile: session.data.profile, signOutCause: null }
        : { status: 'signedOut', profile: null, signOutCause },
    );
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.changes.emit();
  }

  private persist(data: StoredSession | null): Promise<void> {
    return this.storageMutex.runExclusive(() =>
      writeStoredSession(this.services.secureStorage, data),
    );
  }
}
