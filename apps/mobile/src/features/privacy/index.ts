import { PrivacyScreen } from './PrivacyNotice';

export { OperatorCard } from './OperatorCard';
export { PrivacyLink, PrivacyRow } from './privacyLinks';

export const privacyScreens = { Privacy: PrivacyScreen };
