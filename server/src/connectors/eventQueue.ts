import { DEFAULT_PRIORITY } from '../points/point.js';
import type { SourceEvent } from './sourceEvent.js';

const MAX_QUEUE_LENGTH = 10_000;

interface QueuedEvent {
  event: SourceEvent;
  resolve: () => void;
  reject: (error: unknown) => void;
}

interface PointQueue {
  /** The lowest rank among the events that were added. */
  rank: number;
  items: QueuedEvent[];
}

/** Heartbeats come first, so that a backlog of events cannot cause a silence timeout. */
function getRank({ silenceTimeoutSec, description }: SourceEvent): number {
  return silenceTimeoutSec ? 0 : (description?.priority ?? DEFAULT_PRIORITY);
}

/**
 * Stores one connector's events one at a time. The events of a point keep their order. Between
 * points the most urgent goes first, so a fire alarm overtakes a flood, and equals take turns.
 */
export function createEventQueue(
  storeEvent: (event: SourceEvent) => Promise<void>,
): (event: SourceEvent) => Promise<void> {
  const pointQueues = new Map<string, PointQueue>();
  let queueLength = 0;
  let isProcessing = false;

  function takeNextItem(): QueuedEvent | undefined {
    let next: [string, PointQueue] | undefined;
    for (const entry of pointQueues) if (!next || entry[1].rank < next[1].rank) next = entry;
    if (!next) return undefined;
    const [pointKey, pointQueue] = next;
    pointQueues.delete(pointKey);
    if (pointQueue.items.length > 1) pointQueues.set(pointKey, pointQueue);
    queueLength--;
    return pointQueue.items.shift();
  }

  async function processQueue(): Promise<void> {
    isProcessing = true;
    for (let item = takeNextItem(); item; item = takeNextItem()) {
      await storeEvent(item.event).then(item.resolve, item.reject);
    }
    isProcessing = false;
  }

  return event =>
    new Promise((resolve, reject) => {
      const rank = getRank(event);
      const maxLength = rank <= 1 ? 2 * MAX_QUEUE_LENGTH : MAX_QUEUE_LENGTH;
      if (queueLength >= maxLength) throw new Error(`${queueLength} events are already queued`);

      const pointQueue = pointQueues.get(event.pointKey) ?? { rank, items: [] };
      pointQueue.rank = Math.min(pointQueue.rank, rank);
      pointQueue.items.push({ event, resolve, reject });
      pointQueues.set(event.pointKey, pointQueue);
      queueLength++;
      if (!isProcessing) void processQueue();
    });
}
