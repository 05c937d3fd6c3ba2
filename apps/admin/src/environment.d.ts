interface ImportMetaEnv {
  readonly VITE_GOOGLE_CLIENT_ID: string;
}
