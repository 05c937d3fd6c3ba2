import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ErrorBoundary, TabBar } from '../components';
import { AuctionScreen } from '../features/auction';
import { FarmScreen } from '../features/farmTab';
import { HealthScreen } from '../features/health';
import { HomeScreen } from '../features/home';
import { MarketScreen } from '../features/market';
import { VetsScreen } from '../features/vets';

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>,
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Home: HomeScreen,
    Farm: FarmScreen,
    Health: HealthScreen,
    Market: MarketScreen,
    Auction: AuctionScreen,
    Vets: VetsScreen,
  },
});
