import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { ServerConfig } from './config';
import type { Database } from './db/database';
import type { MediaStore } from './media/store';
import type { RealtimeHub } from './realtime/hub';

export interface Clock {
  now(): Date;
}

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

export interface MailSender {
  /** Rejects unless the mail server accepted `message`. */
  send(message: MailMessage): Promise<void>;
}

export interface PushMessage {
  token: string;
  title: string;
  body: string;
  /** A later push with the same key replaces an earlier one on the device. */
  collapseKey: string;
  data: Record<string, string>;
}

export interface PushSender {
  send(messages: PushMessage[]): Promise<void>;
}

/** What an entry point passes to `createServer`. */
export interface ServerDependencies {
  config: ServerConfig;
  pool: Pool;
  clock: Clock;
  logger: Logger;
  mailSender: MailSender;
  mediaStore: MediaStore;
  pushSender?: PushSender;
}

/** First argument of every operation. */
export interface Context extends ServerDependencies {
  db: Database;
  /** Sends each query as a named prepared statement. For hot queries with a bounded set of SQL texts. */
  preparedDb: Database;
  realtime: RealtimeHub;
}
