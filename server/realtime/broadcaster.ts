import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { splitIntoChunks } from './chunks';

export const FRAMES_CHANNEL = 'realtime_frames';

const MAX_BATCH_SIZE = 500;
const MAX_QUEUE_LENGTH = 100_000;
const RETRY_DELAY_MS = 500;

export type Delivery = [userIds: readonly string[], frameJson: string];

export interface Broadcast {
  deliveries: Delivery[];
  /** The sender's queue overflowed, so every client must catch up. */
  hasDroppedFrames: boolean;
}

/**
 * Sends deliveries to the other server processes. NOTIFY holds a cluster-wide
 * lock while it commits, so one query at a time carries all that has queued.
 */
export class Broadcaster {
  private queue: Delivery[] = [];
  private hasDroppedFrames = false;
  private isClosing = false;
  private draining: Promise<void> | undefined;

  constructor(
    private readonly pool: Pool,
    private readonly logger: Logger,
    private readonly originId: string,
  ) {}

  enqueueDelivery(delivery: Delivery): void {
    if (this.queue.length >= MAX_QUEUE_LENGTH) {
      this.queue = [];
      this.hasDroppedFrames = true;
    }
    this.queue.push(delivery);
    this.draining ??= this.drainQueue();
  }

  /** Sends what has queued, without retrying. */
  async close(): Promise<void> {
    this.isClosing = true;
    await this.draining;
  }

  private async drainQueue(): Promise<void> {
    await setImmediate();
    while (this.queue.length > 0) {
      const broadcast = {
        deliveries: this.queue.splice(0, MAX_BATCH_SIZE),
        hasDroppedFrames: this.hasDroppedFrames,
      };
      this.hasDroppedFrames = false;
      await this.sendBroadcast(broadcast);
    }
    this.draining = undefined;
  }

  private async sendBroadcast(broadcast: Broadcast): Promise<void> {
    const chunks = splitIntoChunks(this.originId, JSON.stringify(broadcast));
    do {
      try {
        await this.pool.query({
          name: 'broadcast_frames',
          text: 'select pg_notify($1, chunk) from unnest($2::text[]) as chunk',
          values: [FRAMES_CHANNEL, chunks],
        });
        return;
      } catch (error) {
        this.logger.warn({ err: error }, 'frame broadcast failed');
        await sleep(RETRY_DELAY_MS);
      }
    } while (!this.isClosing);
    this.queue = [];
  }
}
