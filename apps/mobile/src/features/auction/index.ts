import { LotFormScreen } from './listing/LotFormScreen';
import { BidHistoryScreen } from './lot/BidHistoryScreen';
import { LotHealthScreen } from './lot/LotHealthScreen';
import { LotScreen } from './lot/LotScreen';

export { AuctionTile, OpenLotNotice } from './AnimalAuction';
export { DealCountsRow } from './DealCountsRow';
export { AuctionScreen } from './list/AuctionScreen';

export const auctionScreens = {
  BidHistory: BidHistoryScreen,
  Lot: LotScreen,
  LotForm: LotFormScreen,
  LotHealth: LotHealthScreen,
};
