import type { TokenPair } from '@bht/domain/auth';
import type { Secrets } from '../../ports/system';

const SECRET_KEY = 'session-tokens';

export interface TokenStorage {
  read(): Promise<TokenPair | null>;
  write(tokens: TokenPair): Promise<void>;
  clear(): Promise<void>;
}

export function createTokenStorage(secrets: Secrets): TokenStorage {
  return {
    read: async () => JSON.parse((await secrets.getItem(SECRET_KEY)) ?? 'null') as TokenPair | null,
    write: (tokens) => secrets.setItem(SECRET_KEY, JSON.stringify(tokens)),
    clear: () => secrets.deleteItem(SECRET_KEY),
  };
}
