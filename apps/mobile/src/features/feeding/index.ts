import { FeedingPlanDetailScreen } from './screens/FeedingPlanDetailScreen';
import { FeedingPlanFormScreen } from './screens/FeedingPlanFormScreen';
import { FeedingPlanListScreen } from './screens/FeedingPlanListScreen';

export { AnimalFeedingSection, GroupFeedingTile } from './components/sections';

export const feedingScreens = {
  FeedingPlanDetail: FeedingPlanDetailScreen,
  FeedingPlanForm: FeedingPlanFormScreen,
  FeedingPlanList: FeedingPlanListScreen,
};
