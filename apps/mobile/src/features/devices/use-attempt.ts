import { useState } from 'react';

export interface Attempt {
  /** The `key` of the component that holds the session, so that each attempt starts afresh. */
  index: number;
  shouldCreateUser: boolean;
  retry: () => void;
  retryAsNewUser: () => void;
}

export function useAttempt(): Attempt {
  const [{ index, shouldCreateUser }, setState] = useState({ index: 0, shouldCreateUser: false });
  return {
    index,
    shouldCreateUser,
    retry: () => setState({ index: index + 1, shouldCreateUser: false }),
    retryAsNewUser: () => setState({ index: index + 1, shouldCreateUser: true }),
  };
}
