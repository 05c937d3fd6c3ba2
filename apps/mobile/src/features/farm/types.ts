import { type Animal as AnimalRecord, animals } from '../../database';

/** An animal or a flock as screens use it. */
export interface Animal extends Omit<
  AnimalRecord,
  'isDeleted' | 'updatedAt' | 'tagKey' | 'searchText'
> {
  /** 1 unless `isFlock` is true. */
  headCount: number;
  groupName: string | null;
  /** True while the animal has changes that the server has not received. */
  isDirty: boolean;
}

export type Species = Animal['species'];
export type AnimalStatus = Animal['status'];
export type DisposalReason = NonNullable<Animal['disposalReason']>;

export const SPECIES = animals.species.enumValues;
export const SEXES = animals.sex.enumValues;
export const DISPOSAL_REASONS = animals.disposalReason.enumValues;
export const STATUSES = animals.status.enumValues;

/** An omitted property does not filter, except `status`. */
export interface AnimalFilter {
  /** Any part of the tag or name. */
  search?: string;
  species?: Species;
  sex?: Animal['sex'];
  /** Null selects the animals without a group. */
  groupId?: string | null;
  excludedGroupId?: string;
  /** Leaves out this animal and all its descendants. */
  excludedLineageId?: string;
  /** Defaults to `'active'`. */
  status?: AnimalStatus | 'all';
  isFlock?: boolean;
  ids?: readonly string[];
  limit?: number;
}

/** The counts cover active members only. */
export interface AnimalGroup {
  id: string;
  name: string;
  /** `other` for mixed members, and null for none. */
  species: Species | null;
  animalCount: number;
  headCount: number;
}

export interface AnimalTarget {
  targetType: 'animal' | 'group';
  targetId: string;
}
