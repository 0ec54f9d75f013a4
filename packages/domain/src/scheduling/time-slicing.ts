import { delay } from 'es-toolkit/promise';

const SLICE_MS = 16;
const ITEMS_PER_CLOCK_CHECK = 64;

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

let sliceStartMs = 0;

/** Yields to the event loop once the current time slice is used up, so that the screen can draw. */
export async function yieldIfDue(): Promise<void> {
  if (performance.now() - sliceStartMs < SLICE_MS) return;
  await delay(0);
  sliceStartMs = performance.now();
}

export async function forEachSliced<Item>(
  items: Iterable<Item>,
  callback: (item: Item, index: number) => void,
): Promise<void> {
  let index = 0;
  for (const item of items) {
    callback(item, index);
    index += 1;
    if (index % ITEMS_PER_CLOCK_CHECK === 0) await yieldIfDue();
  }
}

export async function groupBySliced<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Promise<Map<Key, [Item, ...Item[]]>> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  await forEachSliced(items, (item) => {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  });
  return groups;
}
