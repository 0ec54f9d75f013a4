import { useState } from 'react';
import { createTaskLoop, useServices, useTaskLoop, type Topic } from '../../data';
import { pullReplies } from './replies';

const POLL_INTERVAL_MS = 60_000;
const TRIGGER_TOPICS: Topic[] = ['inquiry'];

export function ReplyPoller({ intervalMs = POLL_INTERVAL_MS }: { intervalMs?: number }): null {
  const services = useServices();
  const [loop] = useState(() => createTaskLoop(() => pullReplies(services), intervalMs));
  useTaskLoop(loop, TRIGGER_TOPICS);
  return null;
}
