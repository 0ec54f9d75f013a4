import type * as SecureStore from 'expo-secure-store';
import type { Secrets } from '../ports/system';

export function createSecrets(library: typeof SecureStore): Secrets {
  const options = { keychainAccessible: library.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getItem: (key) => library.getItemAsync(key, options),
    setItem: (key, value) => library.setItemAsync(key, value, options),
    deleteItem: (key) => library.deleteItemAsync(key, options),
  };
}
