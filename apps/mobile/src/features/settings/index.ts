import { SettingsScreen } from './screens/SettingsScreen';

export const settingsScreens = { Settings: SettingsScreen };
