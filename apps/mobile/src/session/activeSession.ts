import {
  cancelAccountDeletion,
  getProfile,
  type ProfileResponse,
  type ProfileUpdate,
  refreshSession,
  updateProfile,
} from '@yaylov/api-client';

import {
  type ApiConnection,
  createAuthorizedHttpClient,
  createSingleFlight,
  isAuthRefusal,
} from '../api';
import type { ProfileLanguage } from '../i18n';
import type { Clock } from '../services/types';
import type { StoredSession } from './storedSession';

/** Access tokens last 15 minutes. */
const FRESH_TOKEN_AGE_MS = 10 * 60 * 1000;

interface ActiveSessionOptions {
  publicConnection: ApiConnection;
  clock: Clock;
  onChange: () => Promise<void>;
  onRefusal: () => Promise<void>;
}

/** The tokens and profile of one sign-in. Its `connection` never carries another one's tokens. */
export class ActiveSession {
  readonly connection: ApiConnection;

  constructor(
    public data: StoredSession,
    private readonly options: ActiveSessionOptions,
  ) {
    this.connection = { ...options.publicConnection, axios: createAuthorizedHttpClient(this) };
  }

  get accessToken(): string {
    return this.data.accessToken;
  }

  /** Resolves to a token that is not about to expire, for requests that bypass `connection`. */
  readonly getAccessToken = async (): Promise<string> => {
    const ageMs = Math.abs(this.options.clock.getTime() - this.data.refreshedAt);
    return ageMs < FRESH_TOKEN_AGE_MS ? this.accessToken : this.refreshAccessToken();
  };

  readonly refreshAccessToken = createSingleFlight(() => this.rotateTokens());

  async updateProfile(patch: ProfileUpdate): Promise<ProfileResponse> {
    const { data: profile } = await updateProfile({ ...this.connection, body: patch });
    const { unsentLanguage } = this.data;
    const isSent =
      unsentLanguage?.language === profile.language &&
      unsentLanguage.uzbekScript === profile.uzbekScript;
    await this.save({ profile, unsentLanguage: isSent ? null : unsentLanguage });
    return profile;
  }

  async cancelDeletion(): Promise<void> {
    const { data: profile } = await cancelAccountDeletion(this.connection);
    await this.save({ profile });
  }

  /** Sends an unsent language, if any, and caches the server's current profile. */
  async refreshProfile(): Promise<void> {
    if (this.data.unsentLanguage) {
      await this.updateProfile(this.data.unsentLanguage);
      return;
    }
    const profileBeforeRequest = this.data.profile;
    const { data: profile } = await getProfile(this.connection);
    // An update that finished meanwhile is newer than this response.
    if (this.data.profile === profileBeforeRequest) {
      await this.save({ profile });
    }
  }

  async saveLanguage(language: ProfileLanguage): Promise<void> {
    await this.save({ unsentLanguage: language });
    // After a failure the language stays unsent, and the next `refreshProfile` sends it.
    this.refreshProfile().catch(() => undefined);
  }

  private async rotateTokens(): Promise<string> {
    const { publicConnection, clock, onRefusal } = this.options;
    try {
      const { data } = await refreshSession({
        ...publicConnection,
        body: { refreshToken: this.data.refreshToken },
      });
      await this.save({ ...data, refreshedAt: clock.getTime() });
      return data.accessToken;
    } catch (error) {
      if (isAuthRefusal(error)) {
        await onRefusal();
      }
      throw error;
    }
  }

  private save(patch: Partial<StoredSession>): Promise<void> {
    this.data = { ...this.data, ...patch };
    return this.options.onChange();
  }
}
