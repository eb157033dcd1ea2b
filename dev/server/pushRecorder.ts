import type { PushMessage, PushSender } from '../../server/context';

const MAX_STORED_PUSHES = 100_000;

/** Stand-in for a push vendor that keeps the newest pushes in memory. */
export class PushRecorder implements PushSender {
  private pushes: PushMessage[] = [];

  async send(messages: PushMessage[]): Promise<void> {
    this.pushes = this.pushes.concat(messages).slice(-MAX_STORED_PUSHES);
  }

  /** Newest first. */
  listPushes(token: string): PushMessage[] {
    return this.pushes.filter(push => push.token === token).reverse();
  }
}
