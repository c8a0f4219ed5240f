import { delay } from 'es-toolkit/promise';

/** About one frame of work on a phone. */
export const CHUNK_SIZE = 250;

export function yieldToEventLoop(): Promise<void> {
  return delay(0);
}

/** Calls `visitItem` for each item, and lets the UI render and handle input after every `CHUNK_SIZE` items. */
export async function visitInChunks<T>(items: Iterable<T>, visitItem: (item: T) => void): Promise<void> {
  let itemCount = 0;
  for (const item of items) {
    visitItem(item);
    if (++itemCount % CHUNK_SIZE === 0) await yieldToEventLoop();
  }
}
