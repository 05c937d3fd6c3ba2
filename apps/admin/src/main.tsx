import { mountApp } from './mountApp';
import { GoogleSignInButton } from './services/GoogleSignInButton';

mountApp({ apiUrl: '/api', GoogleSignInButton });
