export type Unsubscribe = () => void;

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export interface Haptics {
  playSuccess(): void;
}

export interface Linking {
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  openURL(url: string): Promise<unknown>;
}

export interface Network {
  fetch: typeof fetch;
  /** Calls `listener` with the current state, and again on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Secrets {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
