import type { ImportField } from './columns';

export type RowErrorReason =
  | 'extra_cells'
  | 'missing_tag'
  | 'rounded_tag'
  | 'repeated_tag'
  | 'repeated_weighing'
  | 'unknown_tag'
  | 'too_long'
  | 'missing_species'
  | 'unknown_species'
  | 'species_conflict'
  | 'unknown_sex'
  | 'invalid_date'
  | 'ambiguous_date'
  | 'future_date'
  | 'invalid_age'
  | 'invalid_weight'
  | 'ambiguous_weight'
  | 'weight_out_of_range'
  | 'missing_weight'
  | 'missing_weighing_date'
  | 'weighed_before_birth';

export interface RowError {
  rowNumber: number;
  reason: RowErrorReason;
  field: ImportField | null;
  /** The text of the offending cell. */
  value: string;
}

/** Stops the parsing of one row; `parseRows` turns it into a `RowError`. */
export class CellError extends Error {
  constructor(
    readonly reason: RowErrorReason,
    readonly field: ImportField | null,
  ) {
    super(`Cannot import the row: reason=${reason}, field=${field}`);
    this.name = 'CellError';
  }
}
