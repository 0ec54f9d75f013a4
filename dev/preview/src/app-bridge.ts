import { useServices, type Services } from '@bht/mobile/src/data';
import type { Feature } from '@bht/mobile/src/features/feature';
import { useEffect } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { RouteLinks } from './route-links';

interface BridgeState {
  /** Set at the first sign-in. */
  services?: Services;
  isSignedIn: boolean;
}

export interface AppBridge {
  feature: Feature;
  state: StoreApi<BridgeState>;
}

/** Gives the panel, which is outside the app's component tree, access to the app's services. */
export function createAppBridge(): AppBridge {
  const state = createStore<BridgeState>(() => ({ isSignedIn: false }));

  function PublishServices(): null {
    const services = useServices();
    useEffect(() => {
      state.setState({ services, isSignedIn: true });
      return () => state.setState({ isSignedIn: false });
    }, [services]);
    return null;
  }
  return {
    state,
    feature: {
      name: 'preview',
      Background: PublishServices,
      NavigationListener: RouteLinks,
    },
  };
}
