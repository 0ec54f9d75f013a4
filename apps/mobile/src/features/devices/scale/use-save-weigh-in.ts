import { useEffect, useEffectEvent } from 'react';
import { useCommand, useServices, type Services } from '../../../data';
import { useNavigator } from '../../../navigation';

/**
 * Runs `saveWeighIn` once it is defined, and shows the record whose id it returns.
 * Returns a function that saves again, if the save failed.
 */
export function useSaveWeighIn(
  saveWeighIn: ((services: Services) => Promise<string>) | undefined,
): (() => void) | undefined {
  const { haptics } = useServices();
  const { replace } = useNavigator();
  const save = useCommand(
    (services, command: NonNullable<typeof saveWeighIn>) => command(services),
    {
      onSuccess(recordId) {
        haptics.playSuccess();
        replace('Reading', { recordId, isNew: true });
      },
    },
  );

  function saveIfReady(): void {
    if (saveWeighIn) save.run(saveWeighIn);
  }
  const isReady = saveWeighIn !== undefined;
  const handleReadyChange = useEffectEvent(saveIfReady);
  useEffect(() => handleReadyChange(), [isReady]);
  return save.error ? saveIfReady : undefined;
}
