import { PrivacyScreen } from './PrivacyNotice';

export { PrivacyLink, PrivacyRow } from './privacyLinks';

export const privacyScreens = { Privacy: PrivacyScreen };
