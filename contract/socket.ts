import * as v from 'valibot';

import {
  newMessageSchema,
  readMarkerSchema,
  type Message,
  type ReadReceipt,
} from './chat';
import type { Notification, PushContent } from './notifications';
import { LANGUAGES } from './enums';

export const SOCKET_PATH = '/ws';

export const SOCKET_CLOSE_CODES = {
  frameTooLarge: 1009,
  /** Frames may have been missed. The client reconnects and catches up over REST. */
  serviceRestart: 1012,
  unauthorized: 4401,
  authTimeout: 4408,
} as const;

export const clientFrameSchema = v.variant('type', [
  v.object({
    type: v.literal('auth'),
    data: v.object({
      token: v.string(),
      language: v.optional(v.picklist(LANGUAGES)),
    }),
  }),
  // A phone's WebSocket API exposes no protocol-level ping.
  v.object({ type: v.literal('ping') }),
  v.object({ type: v.literal('message.send'), data: newMessageSchema }),
  v.object({ type: v.literal('message.read'), data: readMarkerSchema }),
]);
export type ClientFrame = v.InferOutput<typeof clientFrameSchema>;

export interface ServerFrameData {
  ready: { userId: string };
  pong: Record<string, never>;
  error: { code: string; message: string; clientId?: string };
  'message.new': Message;
  'message.read': ReadReceipt;
  'message.removed': { conversationId: string; messageId: string };
  /** Its request state changed, it is no longer visible, or a frame about it may have been lost. */
  'conversation.changed': { conversationId: string };
  'notification.new': Notification;
  /** A copy of each push, which a running app shows without a push vendor. */
  'push.new': PushContent;
}

export type ServerFrameType = keyof ServerFrameData;

export type ServerFrame = {
  [Type in ServerFrameType]: { type: Type; data: ServerFrameData[Type] };
}[ServerFrameType];
