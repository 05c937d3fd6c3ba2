import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { ErrorBoundary } from '../components';
import { accountScreens } from '../features/account';
import { accountDeletionScreens } from '../features/accountDeletion';
import { animalDetailScreens } from '../features/animalDetail';
import { auctionScreens } from '../features/auction';
import { breedingScreens } from '../features/breeding';
import { bulkActionsScreens } from '../features/bulkActions';
import { chatScreens } from '../features/chat';
import { dataExportScreens } from '../features/dataExport';
import { disposalScreens } from '../features/disposal';
import { doseCalculatorScreens } from '../features/doseCalculator';
import { farmScreens } from '../features/farm';
import { farmTabScreens } from '../features/farmTab';
import { feedingScreens } from '../features/feeding';
import { flocksScreens } from '../features/flocks';
import { groupsScreens } from '../features/groups';
import { healthScreens } from '../features/health';
import { herdImportScreens } from '../features/herdImport';
import { marketScreens } from '../features/market';
import { moderationScreens } from '../features/moderation';
import { notificationsScreens } from '../features/notifications';
import { privacyScreens } from '../features/privacy';
import { referenceScreens } from '../features/reference';
import { reportsScreens } from '../features/reports';
import { scannerScreens } from '../features/scanner';
import { sellerConsoleScreens } from '../features/sellerConsole';
import { settingsScreens } from '../features/settings';
import { syncStatusScreens } from '../features/syncStatus';
import { vetConsoleScreens } from '../features/vetConsole';
import { vetsScreens } from '../features/vets';
import { weighingModeScreens } from '../features/weighingMode';
import { weightsScreens } from '../features/weights';
import { yieldsScreens } from '../features/yields';
import { BackgroundWork } from './BackgroundWork';
import { Tabs } from './Tabs';

export const RootStack = createNativeStackNavigator({
  screenLayout: ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>,
  layout: ({ children }) => (
    <>
      {children}
      <BackgroundWork />
    </>
  ),
  screens: {
    Tabs,
    ...accountScreens,
    ...accountDeletionScreens,
    ...animalDetailScreens,
    ...auctionScreens,
    ...breedingScreens,
    ...bulkActionsScreens,
    ...chatScreens,
    ...disposalScreens,
    ...dataExportScreens,
    ...doseCalculatorScreens,
    ...farmScreens,
    ...farmTabScreens,
    ...feedingScreens,
    ...flocksScreens,
    ...groupsScreens,
    ...healthScreens,
    ...herdImportScreens,
    ...marketScreens,
    ...moderationScreens,
    ...notificationsScreens,
    ...privacyScreens,
    ...referenceScreens,
    ...reportsScreens,
    ...scannerScreens,
    ...sellerConsoleScreens,
    ...settingsScreens,
    ...syncStatusScreens,
    ...vetConsoleScreens,
    ...vetsScreens,
    ...weighingModeScreens,
    ...weightsScreens,
    ...yieldsScreens,
  },
}).with(function RootNavigator({ Navigator }) {
  const animation = useReducedMotion() ? 'none' : 'default';
  return <Navigator screenOptions={{ headerShown: false, animation }} />;
});

// Types useNavigation() everywhere, so that no feature imports this directory.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
