const FRAME_INTERVAL_MS = 300;

/** Runs one of `steps` at each interval. Returns the function that cancels the rest. */
export function playSteps(steps: (() => void)[]): () => void {
  const timers = steps.map((step, index) => setTimeout(step, (index + 1) * FRAME_INTERVAL_MS));
  return () => timers.forEach((timer) => clearTimeout(timer));
}
