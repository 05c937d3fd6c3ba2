import {
  animals,
  breedings,
  dailyYields,
  feedingPlans,
  flockChanges,
  getWithdrawalKey,
  groups,
  healthRecords,
  vaccinations,
  vetContacts,
  weighings,
} from '../database';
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
  weighing: defineEntity({
    table: weighings,
    fieldGroups: [['weightKg', 'weighedOn', 'isEstimated']],
    parentFields: ['animalId'],
  }),
  flockChange: defineEntity({
    table: flockChanges,
    fieldGroups: [['reason', 'headCountChange']],
    parentFields: ['animalId'],
  }),
  breeding: defineEntity({
    table: breedings,
    fieldGroups: [
      ['bredOn', 'expectedBirthOn'],
      ['sireId', 'sireName'],
      ['outcome', 'endedOn'],
    ],
    parentFields: ['animalId', 'sireId'],
  }),
  dailyYield: defineEntity({ table: dailyYields, parentFields: ['targetId'] }),
  healthRecord: defineEntity({
    table: healthRecords,
    fieldGroups: [
      [
        'medicationId',
        'medicationName',
        'doseMl',
        'courseDayCount',
        'meatWithdrawal',
        'milkWithdrawal',
        'eggWithdrawal',
      ],
    ],
    parentFields: ['animalId'],
    serverFields: ['confirmedByVetId'],
    derivedColumns: {
      meatWithdrawalKey: (record) => getWithdrawalKey(record, record.meatWithdrawal),
      milkWithdrawalKey: (record) => getWithdrawalKey(record, record.milkWithdrawal),
      eggWithdrawalKey: (record) => getWithdrawalKey(record, record.eggWithdrawal),
    },
  }),
  vaccination: defineEntity({
    table: vaccinations,
    fieldGroups: [
      ['vaccine', 'templateId'],
      ['boosterAfterDays', 'repeatIntervalMonths'],
    ],
    parentFields: ['animalId'],
    serverFields: ['confirmedByVetId'],
  }),
  feedingPlan: defineEntity({
    table: feedingPlans,
    fieldGroups: [['targetType', 'targetId']],
    parentFields: ['targetId'],
  }),
  vetContact: defineEntity({ table: vetContacts }),
};
