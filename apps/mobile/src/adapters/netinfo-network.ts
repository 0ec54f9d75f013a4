import type NetInfo from '@react-native-community/netinfo';
import type { Network } from '../ports/system';

export function createNetwork(library: typeof NetInfo): Network {
  // By default the library polls a Google URL. Only our own server's reachability matters.
  library.configure({ reachabilityShouldRun: () => false });
  return {
    fetch: (input, init) => fetch(input, init),
    subscribe: (listener) =>
      library.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
