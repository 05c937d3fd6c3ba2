import { animals, groups } from '../database';
import { normalizeSearchText } from '../text';
import { defineEntity } from './entity';
import { getTagKey } from './tagKey';

/** The synced entity types, keyed by their name in the API. Parents come before their children. */
export const registry = {
  group: defineEntity({ table: groups }),
  animal: defineEntity({
    table: animals,
    fieldGroups: [
      ['birthDate', 'isBirthDateApproximate'],
      ['weightKg', 'weighedOn', 'isWeightEstimated'],
      ['status', 'disposalReason', 'disposedOn', 'disposalPriceUzs', 'disposalCause'],
    ],
    parentFields: ['groupId', 'motherId', 'fatherId'],
    photoFields: ['photoId'],
    serverFields: ['soldLotId'],
    derivedColumns: {
      tagKey: ({ tag }) => (tag === null ? null : getTagKey(tag)),
      searchText: ({ tag, name }) => normalizeSearchText(`${tag ?? ''} ${name ?? ''}`),
    },
  }),
};
