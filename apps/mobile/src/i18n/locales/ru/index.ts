import account from './account.json';
import accountDeletion from './accountDeletion.json';
import animalDetail from './animalDetail.json';
import auction from './auction.json';
import breeding from './breeding.json';
import bulkActions from './bulkActions.json';
import chat from './chat.json';
import common from './common.json';
import disposal from './disposal.json';
import dataExport from './dataExport.json';
import doseCalculator from './doseCalculator.json';
import farm from './farm.json';
import feeding from './feeding.json';
import flocks from './flocks.json';
import health from './health.json';
import herdImport from './herdImport.json';
import home from './home.json';
import market from './market.json';
import moderation from './moderation.json';
import notifications from './notifications.json';
import photos from './photos.json';
import privacy from './privacy.json';
import reference from './reference.json';
import reports from './reports.json';
import scanner from './scanner.json';
import sellerConsole from './sellerConsole.json';
import settings from './settings.json';
import syncStatus from './syncStatus.json';
import vetConsole from './vetConsole.json';
import vets from './vets.json';
import weighingMode from './weighingMode.json';
import weights from './weights.json';
import yields from './yields.json';

export const ru = {
  account,
  accountDeletion,
  animalDetail,
  auction,
  breeding,
  bulkActions,
  chat,
  common,
  disposal,
  dataExport,
  doseCalculator,
  farm,
  feeding,
  flocks,
  health,
  herdImport,
  home,
  market,
  moderation,
  notifications,
  photos,
  privacy,
  reference,
  reports,
  scanner,
  sellerConsole,
  settings,
  syncStatus,
  vetConsole,
  vets,
  weighingMode,
  weights,
  yields,
};
