import type { AxiosInstance } from 'axios';

/** Options for a generated SDK function that bind the call to one server and one session. */
export interface ApiConnection {
  axios: AxiosInstance;
  baseURL: string;
}
