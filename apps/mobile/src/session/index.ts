export { AccountProvider } from './AccountProvider';
export { type Session, useAccessToken, useProfile, useServerClock, useSession } from './hooks';
export { SessionProvider } from './SessionProvider';
