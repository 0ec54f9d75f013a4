import { INITIAL_WEIGH_IN } from '@bht/domain/devices';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../../data';
import { useReadingInbox } from '../history/use-reading-inbox';
import {
  openWeighInSession,
  type WeighInOptions,
  type WeighInSession,
  type WeighInState,
} from './weigh-in-session';

export type LiveWeighInState = WeighInState & Pick<WeighInSession, 'skipComposition'>;

/** Runs one weigh-in while the component is mounted. To retry, remount it with a new `key`. */
export function useWeighIn({
  profileId,
  shouldCreateUser,
  minWeightKg,
}: WeighInOptions): LiveWeighInState {
  const services = useServices();
  const inbox = useReadingInbox();
  const sessionRef = useRef<WeighInSession>(null);
  const [state, setState] = useState<WeighInState>({ weighIn: INITIAL_WEIGH_IN });
  useEffect(() => {
    const session = openWeighInSession(
      services,
      inbox,
      { profileId, shouldCreateUser, minWeightKg },
      setState,
    );
    sessionRef.current = session;
    return session.close;
  }, [services, inbox, profileId, shouldCreateUser, minWeightKg]);
  return { ...state, skipComposition: () => sessionRef.current?.skipComposition() };
}
