export const BYTES_PER_MB = 1024 * 1024;
export const MAX_CSV_BYTES = 32 * BYTES_PER_MB;
export const MAX_ZIP_BYTES = 200 * BYTES_PER_MB;
export const MAX_UNPACKED_BYTES = 500 * BYTES_PER_MB;

export type RefusalCode =
  | 'tooLarge'
  | 'workbook'
  | 'notText'
  | 'noTable'
  | 'unbalancedQuote'
  | 'damagedZip'
  | 'unknownZip'
  | 'loopHabitList'
  | 'dailySummary'
  | 'notBackup'
  | 'damagedBackup'
  | 'newerBackup';

/** The whole file is unusable. The message holds no file content, so it is safe to log. */
export class FileRefusedError extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly rowNumber?: number,
  ) {
    super(`File refused: ${code}`);
  }
}
