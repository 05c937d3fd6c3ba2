import account from './account.json';
import animalDetail from './animalDetail.json';
import common from './common.json';
import doseCalculator from './doseCalculator.json';
import farm from './farm.json';
import herdImport from './herdImport.json';
import home from './home.json';
import photos from './photos.json';
import reference from './reference.json';
import settings from './settings.json';
import syncStatus from './syncStatus.json';

export const ru = {
  account,
  animalDetail,
  common,
  doseCalculator,
  farm,
  herdImport,
  home,
  photos,
  reference,
  settings,
  syncStatus,
};
