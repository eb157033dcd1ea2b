import { sql } from 'kysely';

import type { Language } from '@contract/enums';
import { getCollapseKey, prefixChildNames } from '@contract/notifications';
import { isAvailableTo } from '../access';
import type { Context } from '../context';
import { getTranslator } from '../i18n';
import { sendPushes, type ReaderPush } from './push';
import { sendListMail } from './sendListMail';

interface UnreadMessage {
  recipientId: string;
  senderId: string;
  conversationId: string;
  messageId: string;
}

interface MessageReader {
  messageIndex: number;
  readerId: string;
  language: Language;
  childName: string | null;
  senderName: string;
}

/** Finds the account holder of each recipient, except those who muted messages or blocked the sender. */
async function listMessageReaders(
  context: Context,
  messages: UnreadMessage[],
): Promise<MessageReader[]> {
  const { rows } = await sql<MessageReader>`
    select message.ordinal::integer - 1 as message_index, reader.id as reader_id, accounts.language,
      sender.display_name as sender_name,
      case when owner.id <> reader.id then owner.display_name end as child_name
    from unnest(
        ${messages.map(message => message.recipientId)}::uuid[],
        ${messages.map(message => message.senderId)}::uuid[]
      ) with ordinality as message (recipient_id, sender_id, ordinal)
    join users as owner on owner.id = message.recipient_id
    join users as sender on sender.id = message.sender_id
    join users as reader on reader.id = coalesce(owner.manager_id, owner.id)
    join accounts on accounts.id = reader.account_id
    where 'messages' <> all(owner.muted_topics || reader.muted_topics)
      and ${isAvailableTo({ userId: sql.ref('owner.id') }, 'sender')}`.execute(
    context.preparedDb,
  );
  return rows;
}

export async function pushMessages(
  context: Context,
  messages: (UnreadMessage & { text: string })[],
): Promise<void> {
  const readers = await listMessageReaders(context, messages);
  const pushes = readers.map((reader): ReaderPush => {
    const message = messages[reader.messageIndex];
    return {
      readerId: reader.readerId,
      content: {
        title: prefixChildNames(reader.senderName, [reader.childName]),
        body: message.text,
        collapseKey: getCollapseKey('message', message.conversationId),
        data: {
          notificationId: message.messageId,
          kind: 'message',
          targetId: message.conversationId,
          userId: message.recipientId,
          rowIds: '',
        },
      },
    };
  });
  await sendPushes(context, pushes);
}

/** Mails word of a message, without its text, once for each `messageId`. Call it from a job on the mail queue. */
export async function mailUnreadMessage(
  context: Context,
  message: UnreadMessage,
): Promise<void> {
  const [reader] = await listMessageReaders(context, [message]);
  if (!reader) {
    return;
  }
  const t = getTranslator(reader.language);
  const subject = prefixChildNames(
    t('notifications.mail.unreadMessage', { name: reader.senderName }),
    [reader.childName],
  );
  await sendListMail(context, {
    readerId: reader.readerId,
    kind: 'message',
    mailKey: message.messageId,
    subject,
    text: subject,
  });
}
