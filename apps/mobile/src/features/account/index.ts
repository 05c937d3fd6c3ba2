import { ProfileEditScreen } from './screens/ProfileEditScreen';

export { LanguageRow } from './components/LanguageRow';
export { ProfileCard } from './components/ProfileCard';
export { SignOutButton } from './components/SignOutButton';
export { ProfileSetupScreen } from './screens/ProfileSetupScreen';
export { SignInScreen } from './screens/SignInScreen';

export const accountScreens = { ProfileEdit: ProfileEditScreen };
