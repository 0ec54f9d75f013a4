import { ACCOUNT, type Topic, useServices, useTaskLoop } from '../../data';

const TRIGGER_TOPICS: Topic[] = ['localEdit', ACCOUNT.key];

export function SyncRunner(): null {
  useTaskLoop(useServices().recordSync, TRIGGER_TOPICS);
  return null;
}
