import { setImmediate } from 'node:timers/promises';

import type { Context } from '../context';
import { enqueueJob } from '../jobs/job';
import {
  insertMessages,
  type IncomingMessage,
  type InsertResult,
} from './insertMessages';
import { PUSH_DELAY_MS, pushUnreadMessagesJob } from './unreadAlerts';

const MAX_BATCH_SIZE = 200;

/** One push job serves all the messages that this process stores within this interval. */
const PUSH_JOB_INTERVAL_MS = 500;

interface Batch {
  messagesByConversation: Map<string, IncomingMessage>;
  resultsById: Promise<Map<string, InsertResult>>;
}

/** Group commit: the messages that arrive while one statement runs share the next one. */
class MessageWriter {
  private openBatch: Batch | undefined;
  private lastWrite: Promise<unknown> = Promise.resolve();
  private pushJobEnqueuedAtMs = 0;

  constructor(private readonly context: Context) {}

  /** Resolves after the commit. The result is undefined if the conversation is hidden from the sender. */
  async writeMessage(
    message: IncomingMessage,
  ): Promise<InsertResult | undefined> {
    const batch = this.getBatchFor(message.conversationId);
    batch.messagesByConversation.set(message.conversationId, message);
    // A batch skips a locked conversation, so that one lock cannot stall the others or deadlock.
    return (
      (await batch.resultsById).get(message.id) ??
      (await insertMessages(this.context, [message], 'wait')).at(0)
    );
  }

  private getBatchFor(conversationId: string): Batch {
    if (
      !this.openBatch ||
      this.openBatch.messagesByConversation.size >= MAX_BATCH_SIZE ||
      this.openBatch.messagesByConversation.has(conversationId)
    ) {
      const messagesByConversation = new Map<string, IncomingMessage>();
      const resultsById = this.writeBatch(messagesByConversation);
      this.openBatch = { messagesByConversation, resultsById };
      this.lastWrite = resultsById;
    }
    return this.openBatch;
  }

  private async writeBatch(
    messagesByConversation: Batch['messagesByConversation'],
  ): Batch['resultsById'] {
    await Promise.allSettled([this.lastWrite, setImmediate()]);
    if (this.openBatch?.messagesByConversation === messagesByConversation) {
      this.openBatch = undefined;
    }
    const results = await insertMessages(
      this.context,
      [...messagesByConversation.values()],
      'skip',
    );
    return new Map(results.map(result => [result.id, result]));
  }

  /** A failure only delays the push: `push_due_at` is stored, and the job also runs every minute. */
  async schedulePush(): Promise<void> {
    const { clock, db, logger } = this.context;
    const nowMs = clock.now().getTime();
    if (Math.abs(nowMs - this.pushJobEnqueuedAtMs) >= PUSH_JOB_INTERVAL_MS) {
      this.pushJobEnqueuedAtMs = nowMs;
      await enqueueJob(
        db,
        pushUnreadMessagesJob,
        {},
        { delayMs: PUSH_JOB_INTERVAL_MS + PUSH_DELAY_MS },
      ).catch(error =>
        logger.warn({ err: error }, 'push job was not enqueued'),
      );
    }
  }
}

const writersByContext = new WeakMap<Context, MessageWriter>();

export function getMessageWriter(context: Context): MessageWriter {
  const writer = writersByContext.get(context) ?? new MessageWriter(context);
  writersByContext.set(context, writer);
  return writer;
}
