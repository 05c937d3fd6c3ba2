import { mountApp } from '@yaylov/admin';

import { FakeSignInButton } from './FakeSignInButton';

// An end-to-end test stores the address of its own server under this key.
const apiUrl =
  localStorage.getItem('apiUrl') ?? `http://127.0.0.1:${import.meta.env.VITE_API_PORT}`;

mountApp({ apiUrl, GoogleSignInButton: FakeSignInButton });
