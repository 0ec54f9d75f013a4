import { createStore, type StoreApi } from 'zustand/vanilla';
import { isRequestError } from '../api/errors';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export interface TaskStatus {
  isRunning: boolean;
  /** The error of the last run, or null if it succeeded. */
  error: unknown;
}

export interface TaskLoop {
  status: StoreApi<TaskStatus>;
  /** `onFault` gets the error of a run that fails on this phone. Repeats in its retries are skipped. */
  start(onFault?: (error: unknown) => void): void;
  stop(): void;
  /** Runs the task now, or once more after the run in progress. Does nothing while stopped. */
  trigger: () => void;
}

/** Exponential, with jitter so that phones do not all return at once after an outage. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.75 + Math.random() / 4);
}

function isFault(error: unknown): boolean {
  return error !== null && !isRequestError(error);
}

/** Runs `task` every `intervalMs` and on demand, never concurrently, with backoff on failure. */
export function createTaskLoop(task: () => Promise<void>, intervalMs: number): TaskLoop {
  const status = createStore<TaskStatus>(() => ({ isRunning: false, error: null }));
  let isStarted = false;
  let isRerunRequested = false;
  let failureCount = 0;
  let faultListener: ((error: unknown) => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function finishRun(error: unknown): void {
    failureCount = error ? failureCount + 1 : 0;
    if (isFault(error) && !isFault(status.getState().error)) faultListener?.(error);
    status.setState({ isRunning: false, error });
    if (isRerunRequested) trigger();
    else if (isStarted)
      timer = setTimeout(trigger, error ? getRetryDelayMs(failureCount) : intervalMs);
  }

  function trigger(): void {
    isRerunRequested = status.getState().isRunning;
    if (!isStarted || isRerunRequested) return;
    clearTimeout(timer);
    status.setState({ isRunning: true });
    task().then(() => finishRun(null), finishRun);
  }

  return {
    status,
    trigger,
    start(onFault) {
      faultListener = onFault;
      isStarted = true;
      trigger();
    },
    stop() {
      isStarted = false;
      clearTimeout(timer);
    },
  };
}
