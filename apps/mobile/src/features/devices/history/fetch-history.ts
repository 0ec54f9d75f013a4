import type { ListedUser, StoredReading } from '@bht/domain/devices';
import { debounce } from 'es-toolkit/function';
import type { Services } from '../../../data';
import type { FoundDevice } from '../pairing/identify-device';
import {
  openDeviceSession,
  type DeviceFailure,
  type SessionOptions,
} from '../session/device-session';
import type { ReadingInbox } from './reading-inbox';

// Most scales do not say when their history ends.
const IDLE_TIMEOUT_MS = 5000;

export interface HistoryProgress {
  phase: 'searching' | 'receiving' | 'done';
  newCount: number;
  device?: FoundDevice;
  failure?: DeviceFailure;
  listedUsers?: ListedUser[];
}

export const INITIAL_HISTORY_PROGRESS: HistoryProgress = { phase: 'searching', newCount: 0 };

/** Connects to a paired scale only to collect what it has stored. Returns the function that cancels. */
export function fetchHistory(
  services: Services,
  inbox: ReadingInbox,
  options: Pick<SessionOptions, 'deviceId' | 'profileId' | 'shouldCreateUser'>,
  onChange: (progress: HistoryProgress) => void,
): () => void {
  let progress = INITIAL_HISTORY_PROGRESS;

  function updateProgress(patch: Partial<HistoryProgress>): void {
    progress = { ...progress, ...patch };
    onChange(progress);
  }

  const finishWhenIdle = debounce(() => {
    closeSession();
    updateProgress({ phase: 'done' });
  }, IDLE_TIMEOUT_MS);

  async function receiveReading(reading: StoredReading, device: FoundDevice): Promise<void> {
    finishWhenIdle();
    if (await inbox.receiveStored(reading, device))
      updateProgress({ newCount: progress.newCount + 1 });
  }

  const closeSession = openDeviceSession(
    services,
    { ...options, kind: 'scale', forcesConnection: true },
    {
      onConnect(device) {
        finishWhenIdle();
        updateProgress({ phase: 'receiving', device });
      },
      onStored: receiveReading,
      // Someone steps on the scale to wake it, and that weigh-in is not sent again.
      async onReading(reading, device) {
        if (reading.kind !== 'scale') return;
        if (!reading.stable || reading.awaitsComposition) return finishWhenIdle();
        await receiveReading({ deviceTimeMs: services.clock.now(), ...reading }, device);
      },
      onFailure(failure, listedUsers) {
        finishWhenIdle.cancel();
        const hasScaleFinished = failure === 'disconnected' && progress.phase === 'receiving';
        updateProgress(
          hasScaleFinished ? { phase: 'done' } : { phase: 'done', failure, listedUsers },
        );
      },
    },
  );

  return () => {
    finishWhenIdle.cancel();
    closeSession();
  };
}
