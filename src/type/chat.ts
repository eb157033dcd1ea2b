export interface UnsentMessage {
  clientId: string;
  conversationId: string;
  text: string;
  /** Time of the latest attempt. */
  sentAt: string;
  status: 'sending' | 'failed';
  /** The server's refusal, if it gave one. */
  error?: string;
}

export type MessageStatus =
  UnsentMessage['status'] | 'sent' | 'read' | 'received';

/** A stored or unsent message. The `id` of an unsent one is its `clientId`. */
export interface ThreadMessage {
  id: string;
  text: string;
  sentAt: string;
  status: MessageStatus;
  error?: string;
}

export interface ThreadRow extends ThreadMessage {
  startsDay: boolean;
  /** True for the last of a run of messages that share one time and status line. */
  endsGroup: boolean;
}
