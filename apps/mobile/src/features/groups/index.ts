import { GroupDetailScreen } from './GroupDetailScreen';
import { GroupListScreen } from './GroupListScreen';

export const groupsScreens = { GroupList: GroupListScreen, GroupDetail: GroupDetailScreen };
