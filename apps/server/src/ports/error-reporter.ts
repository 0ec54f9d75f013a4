export interface ErrorReporter {
  /** Sends the error's type and stack frames, never its message. */
  reportError(error: unknown): void;
}
