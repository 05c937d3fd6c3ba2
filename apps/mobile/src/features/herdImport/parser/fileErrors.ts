export const MAX_FILE_BYTE_COUNT = 10 * 1024 * 1024;
export const MAX_ROW_COUNT = 50_000;

export type FileErrorReason =
  | 'file_too_large'
  | 'too_many_rows'
  | 'not_utf8'
  | 'legacy_workbook'
  | 'unreadable_workbook'
  | 'unclosed_quote'
  | 'no_rows';

/** A fault that prevents reading any row of the file. */
export class HerdFileError extends Error {
  constructor(
    readonly reason: FileErrorReason,
    readonly rowNumber: number | null = null,
  ) {
    super(`Cannot import the herd file: reason=${reason}, rowNumber=${rowNumber}`);
    this.name = 'HerdFileError';
  }
}
