export interface Monitoring {
  /** Sends the error's type and stack frames, never its message. */
  reportError: (error: unknown) => void;
  /** `failure` and `protocol` are identifiers from the source code, never device or user data. */
  recordBluetoothFailure(failure: string, protocol?: string): void;
}
