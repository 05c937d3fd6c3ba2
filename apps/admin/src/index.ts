export { mountApp } from './mountApp';
export type { GoogleSignInButtonProps } from './services/types';
