/** An Expo module rejects with an error whose `code` is derived from its native exception's name. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}
