import animalDetail from './animalDetail.json';
import common from './common.json';
import farm from './farm.json';
import herdImport from './herdImport.json';

export const uz = {
  animalDetail,
  common,
  farm,
  herdImport,
};
