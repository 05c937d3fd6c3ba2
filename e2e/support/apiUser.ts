import axios, { type AxiosInstance } from 'axios';

import type { Language } from '../../apps/mobile/src/i18n/locale';

interface SignInResponse {
  accessToken: string;
  profile: { phone: string | null };
}

/** An HTTP client signed in as `subject`, whose profile is completed if the account is new. */
export async function createApiUser(
  serverUrl: string,
  subject: string,
  language: Language = 'uz',
): Promise<AxiosInstance> {
  const api = axios.create({ baseURL: serverUrl, proxy: false });
  const { data } = await api.post<SignInResponse>('/auth/google', { idToken: `dev:${subject}` });
  api.defaults.headers.common.Authorization = `Bearer ${data.accessToken}`;
  const firstRunFields = {
    name: 'Jasur Rahimov',
    phone: '+998901112233',
    region: 'UZ-SA',
    role: 'farmer',
  };
  await api.patch('/profile', { ...(data.profile.phone ? {} : firstRunFields), language });
  return api;
}
