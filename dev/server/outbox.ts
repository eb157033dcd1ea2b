import type { Pool } from 'pg';

import type {
  MailMessage,
  MailSender,
  PushMessage,
  PushSender,
} from '../../server/context';

const MAX_LISTED_MESSAGES = 200;

type Channel = 'mail' | 'push';

export interface Outbox {
  mailSender: MailSender;
  pushSender: PushSender;
  /** Newest first. Without `recipient`, lists every recipient's messages. */
  listMessages(channel: Channel, recipient?: string): Promise<unknown[]>;
}

/**
 * Stand-in for SMTP and a push vendor. It stores messages in PostgreSQL, since
 * any of the servers that share a database can run the job that sends one.
 */
export async function createOutbox(pool: Pool): Promise<Outbox> {
  await pool.query(`
    select pg_advisory_xact_lock(hashtext('dev.outbox'));
    create schema if not exists dev;
    create table if not exists dev.outbox (
      id bigint generated always as identity primary key,
      channel text not null,
      recipient text not null,
      message json not null
    );
    create index if not exists outbox_recipient on dev.outbox (recipient, id);
  `);

  async function storeMessages(
    channel: Channel,
    recipients: string[],
    messages: (MailMessage | PushMessage)[],
  ): Promise<void> {
    await pool.query(
      `insert into dev.outbox (channel, recipient, message)
       select $1, * from unnest($2::text[], $3::json[])`,
      [channel, recipients, messages],
    );
  }

  return {
    mailSender: {
      send: message => storeMessages('mail', [message.to], [message]),
    },
    pushSender: {
      send: messages =>
        storeMessages(
          'push',
          messages.map(message => message.token),
          messages,
        ),
    },
    async listMessages(channel, recipient) {
      const { rows } = await pool.query(
        `select message from dev.outbox
         where channel = $1 and ($2::text is null or recipient = $2)
         order by id desc limit $3`,
        [channel, recipient, MAX_LISTED_MESSAGES],
      );
      return rows.map(row => row.message);
    },
  };
}
