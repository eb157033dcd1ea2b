import { randomUUID } from 'node:crypto';

import type { Message } from '@contract/chat';
import { requireSuccess } from './apiClient';
import { connectSocket } from './socket';
import type { TestServer } from './testServer';
import { createUser, type TestUser } from './users';

/** Returns the id of the conversation that `user` opens with `other`. */
export async function openConversation(user: TestUser, other: { id: string }) {
  const { id } = await requireSuccess(
    user.post('/conversations', { withUserId: other.id }),
  );
  return id as string;
}

/** Two adults and their empty conversation. */
export async function createConversation(server: TestServer) {
  const [sender, reader] = await Promise.all([
    createUser(server, { displayName: 'Dana Whitfield' }),
    createUser(server, { displayName: 'José Peña' }),
  ]);
  return {
    sender,
    reader,
    conversationId: await openConversation(sender, reader),
  };
}

/** Sends `texts` over a socket of its own, and returns the stored messages. */
export async function sendMessages(
  server: { url: string },
  sender: TestUser,
  conversationId: string,
  texts: string[],
) {
  const socket = await connectSocket(server, sender);
  texts.forEach(text =>
    socket.sendFrame('message.send', {
      conversationId,
      text,
      clientId: randomUUID(),
    }),
  );
  await socket.flushFrames();
  await socket.close();
  const [error] = socket.listFrames('error');
  if (error) {
    throw new Error(`Message refused: ${error.code}`);
  }
  return socket
    .listFrames('message.new')
    .filter(message => message.senderId === sender.id);
}

export function generateTexts(count: number) {
  return Array.from({ length: count }, (_, index) => `Message ${index + 1}`);
}

/** The newest 100 messages, oldest first. */
export async function listMessages(user: TestUser, conversationId: string) {
  const { items } = await requireSuccess(
    user.get(`/conversations/${conversationId}/messages?limit=100`),
  );
  return (items as Message[]).reverse();
}

export async function listConversations(user: TestUser, query = '') {
  return (await requireSuccess(user.get(`/conversations${query}`))).items;
}

export function getConversation(user: TestUser, conversationId: string) {
  return requireSuccess(user.get(`/conversations/${conversationId}`));
}

export function blockUser(blocker: TestUser, blocked: { id: string }) {
  return requireSuccess(blocker.post('/blocks', { blockedId: blocked.id }));
}
