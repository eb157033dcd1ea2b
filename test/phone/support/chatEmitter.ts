import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import type { Message } from '@contract/chat';
import type { ClientFrame, ServerFrame } from '@contract/socket';

/** In-memory chat service with the frames of the real socket. `Socket` replaces the global WebSocket. */
export function createChatEmitter(userId: string) {
  const emitter = new EventEmitter();
  const messages: Message[] = [];

  function emitFrame(frame: ServerFrame) {
    emitter.emit('frame', JSON.stringify(frame));
  }

  function sendMessage(
    senderId: string,
    conversationId: string,
    text: string,
    clientId: string | null = null,
  ) {
    const message = {
      id: randomUUID(),
      conversationId,
      senderId,
      sequence:
        messages.filter(other => other.conversationId === conversationId)
          .length + 1,
      clientId,
      text,
      sentAt: new Date().toISOString(),
      readBy: [],
    };
    messages.push(message);
    emitFrame({ type: 'message.new', data: message });
  }

  function markRead(readerId: string, messageId: string) {
    const { conversationId, sequence, readBy } = messages.find(
      ({ id }) => id === messageId,
    )!;
    readBy.push(readerId);
    emitFrame({
      type: 'message.read',
      data: { conversationId, messageId, sequence, readerId },
    });
  }

  function handleFrame(frame: ClientFrame) {
    switch (frame.type) {
      case 'auth':
        return emitFrame({ type: 'ready', data: { userId } });
      case 'ping':
        return emitFrame({ type: 'pong', data: {} });
      case 'message.send':
        return sendMessage(
          userId,
          frame.data.conversationId,
          frame.data.text,
          frame.data.clientId,
        );
      case 'message.read':
        return markRead(userId, frame.data.messageId);
    }
  }

  class Socket {
    onopen: (() => void) | null = null;
    onmessage: ((event: { data: string }) => void) | null = null;
    private readonly receiveFrame = (data: string) =>
      this.onmessage?.({ data });

    constructor() {
      emitter.on('frame', this.receiveFrame);
      setTimeout(() => this.onopen?.());
    }

    send(text: string) {
      setTimeout(() => handleFrame(JSON.parse(text)));
    }

    close() {
      emitter.off('frame', this.receiveFrame);
    }
  }

  return { Socket, messages, sendMessage, markRead };
}
