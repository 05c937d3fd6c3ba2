import { type AuthResponse, refreshSession, signInWithGoogle, signOut } from '@yaylov/api-client';
import { client } from '@yaylov/api-client/client';
import { Emitter } from '@yaylov/common/events';
import {
  createAuthorizedHttpClient,
  createHttpClient,
  createSingleFlight,
  isAuthRefusal,
} from '@yaylov/common/http';

const STORAGE_KEY = 'session';

export type SignedOutState =
  { status: 'signedOut' | 'expired' } | { status: 'notAdmin'; email: string | null };

type SessionState = SignedOutState | { status: 'signedIn'; auth: AuthResponse };

/** Holds the admin's tokens, and binds the generated API client to them. */
export class SessionStore {
  private state: SessionState;
  private readonly changes = new Emitter();
  private readonly publicOptions = { axios: createHttpClient() };

  constructor(
    apiUrl: string,
    private readonly storage: Storage,
  ) {
    const storedAuth = storage.getItem(STORAGE_KEY);
    this.state = storedAuth
      ? { status: 'signedIn', auth: JSON.parse(storedAuth) as AuthResponse }
      : { status: 'signedOut' };
    client.setConfig({ baseURL: apiUrl, axios: createAuthorizedHttpClient(this) });
  }

  get accessToken(): string {
    return this.getAuth()?.accessToken ?? '';
  }

  readonly getState = (): SessionState => this.state;

  readonly subscribe = this.changes.subscribe;

  readonly signIn = async (idToken: string): Promise<void> => {
    const { data: auth } = await signInWithGoogle({ ...this.publicOptions, body: { idToken } });
    if (auth.profile.isAdmin) {
      this.setState({ status: 'signedIn', auth });
    } else {
      this.revokeTokens(auth);
      this.setState({ status: 'notAdmin', email: auth.profile.email });
    }
  };

  readonly signOut = (): void => {
    this.revokeTokens(this.getAuth());
    this.setState({ status: 'signedOut' });
  };

  readonly refreshAccessToken = createSingleFlight(async () => {
    const auth = this.getAuth();
    const body = { refreshToken: auth?.refreshToken ?? '' };
    // A sign-out during the request outranks its outcome.
    const setStateIfCurrent = (state: SessionState) => {
      if (auth && auth === this.getAuth()) this.setState(state);
    };
    try {
      const { data } = await refreshSession({ ...this.publicOptions, body });
      setStateIfCurrent({ status: 'signedIn', auth: data });
      return data.accessToken;
    } catch (error) {
      if (isAuthRefusal(error)) setStateIfCurrent({ status: 'expired' });
      throw error;
    }
  });

  private getAuth(): AuthResponse | null {
    return this.state.status === 'signedIn' ? this.state.auth : null;
  }

  private revokeTokens(auth: AuthResponse | null): void {
    if (!auth) return;
    const body = { refreshToken: auth.refreshToken };
    // This browser forgets the tokens even when the server cannot be told.
    signOut({ ...this.publicOptions, body }).catch(() => undefined);
  }

  private setState(state: SessionState): void {
    this.state = state;
    if (state.status === 'signedIn') {
      this.storage.setItem(STORAGE_KEY, JSON.stringify(state.auth));
    } else {
      this.storage.removeItem(STORAGE_KEY);
    }
    this.changes.emit();
  }
}
