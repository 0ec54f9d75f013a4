import { memoize } from 'es-toolkit/function';
import { createTaskLoop, useServices, useTaskLoop, type Services, type Topic } from '../../data';
import { exportToHealth } from './health-export';
import { importFromHealth } from './health-import';
import { HEALTH_LINK } from './health-link';

const INTERVAL_MS = 15 * 60_000;
const IMPORT_TOPICS: Topic[] = [HEALTH_LINK.key];
export const EXPORT_TOPICS: Topic[] = [HEALTH_LINK.key, 'bodyRecord'];

/** Memoized, so that the settings screen sees the status of the loops that are running. */
export const getHealthLoops = memoize((services: Services) => ({
  exportLoop: createTaskLoop(() => exportToHealth(services), INTERVAL_MS),
  importLoop: createTaskLoop(() => importFromHealth(services), INTERVAL_MS),
}));

export function HealthRunner(): null {
  const { exportLoop, importLoop } = getHealthLoops(useServices());
  useTaskLoop(exportLoop, EXPORT_TOPICS);
  useTaskLoop(importLoop, IMPORT_TOPICS);
  return null;
}
