import type { Generated } from 'kysely';

export interface MessagesTable {
  id: string;
  conversationId: string;
  sequence: number;
  senderId: string;
  clientId: string | null;
  text: string;
  sentAt: Date;
}

export interface ChatTables {
  /** Deleting either member deletes the conversation, and through it the other tables' rows. */
  conversations: {
    id: Generated<string>;
    firstId: string;
    secondId: string;
    lastSequence: Generated<number>;
    /** Time of the latest message or request. */
    activeAt: Date;
  };
  conversationMembers: {
    conversationId: string;
    userId: string;
    otherId: string;
    /** Lists the conversation for this member before it has a message. */
    hasOpened: Generated<boolean>;
    /** State of the request that this member received from the other. */
    requestStatus: 'open' | 'declined' | null;
    readSequence: Generated<number>;
    unreadCount: Generated<number>;
    /** When to push and to mail, if a message is still unread then. */
    pushDueAt: Date | null;
    mailDueAt: Date | null;
  };
  /** A linked guardian's own read position, which neither member sees. */
  guardianReadMarks: {
    guardianId: string;
    conversationId: string;
    readSequence: number;
  };
  messages: MessagesTable;
}
