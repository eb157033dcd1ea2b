import * as v from 'valibot';

import {
  createTextSchema,
  idSchema,
  pageQuerySchema,
  userSummarySchema,
} from './common';
import { LIMITS } from './limits';

const MAX_CLIENT_ID_LENGTH = 100;

export const messageSchema = v.object({
  id: idSchema,
  conversationId: idSchema,
  senderId: idSchema,
  /** Position in the conversation: starts at 1 and has no gaps. */
  sequence: v.number(),
  clientId: v.nullable(v.string()),
  /** Empty once a moderator has removed the message. */
  text: v.string(),
  sentAt: v.string(),
  /** Holds the recipient's id once they have read the message. */
  readBy: v.array(idSchema),
});
export type Message = v.InferOutput<typeof messageSchema>;

export const conversationSchema = v.object({
  id: idSchema,
  memberIds: v.array(idSchema),
  /** The member from whose side the viewer sees the conversation. */
  owner: userSummarySchema,
  other: userSummarySchema,
  otherHomePlace: v.string(),
  /** A `manager` runs the owner's profile. A `guardian` only reads, and answers requests. */
  viewerRole: v.picklist(['member', 'manager', 'guardian']),
  /** Members whose guardian reads this conversation. */
  supervisedMemberIds: v.array(idSchema),
  /** True while a minor has yet to accept the other member. */
  pending: v.boolean(),
  /** `required`: the owner must send a request. `sent`: it awaits `other`. `received`: it awaits the owner. */
  request: v.nullable(v.picklist(['required', 'sent', 'received'])),
  /** True if the owner's next message adds `other` to the owner's circle. */
  sendingExtendsCircle: v.boolean(),
  lastMessage: v.nullable(messageSchema),
  lastMessageAt: v.nullable(v.string()),
  activeAt: v.string(),
  unreadCount: v.number(),
  /** Highest `sequence` that `other` has read. */
  otherReadSequence: v.number(),
});
export type Conversation = v.InferOutput<typeof conversationSchema>;

export const newConversationSchema = v.object({ withUserId: idSchema });

export const conversationQuerySchema = v.object({
  ...pageQuerySchema.entries,
  q: v.optional(createTextSchema(0, LIMITS.displayNameLength)),
  /** A minor whose guardian is asking. Defaults to the actor and the profiles that they run. */
  ownerId: v.optional(idSchema),
});
export type ConversationQuery = v.InferOutput<typeof conversationQuerySchema>;

export const messageQuerySchema = v.object({
  ...pageQuerySchema.entries,
  after: v.optional(idSchema),
});
export type MessageQuery = v.InferOutput<typeof messageQuerySchema>;

export const unreadSummarySchema = v.object({
  /** Covers the caller and the profiles that they run. */
  conversationCount: v.number(),
  /** The same count for each linked teen, by the guardian's own reading. Omits zeros. */
  countsByTeenId: v.record(v.string(), v.number()),
});
export type UnreadSummary = v.InferOutput<typeof unreadSummarySchema>;

export const newMessageSchema = v.object({
  conversationId: idSchema,
  text: createTextSchema(1, LIMITS.messageLength),
  clientId: v.nullish(createTextSchema(1, MAX_CLIENT_ID_LENGTH)),
});
export type NewMessage = v.InferOutput<typeof newMessageSchema>;

export const readMarkerSchema = v.object({
  conversationId: idSchema,
  messageId: idSchema,
});
export type ReadMarker = v.InferOutput<typeof readMarkerSchema>;

/** `readerId` has read every message up to and including `sequence`. */
export interface ReadReceipt extends ReadMarker {
  readerId: string;
  sequence: number;
}
