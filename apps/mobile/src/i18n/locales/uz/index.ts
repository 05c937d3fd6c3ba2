import common from './common.json';

export const uz = {
  common,
};
