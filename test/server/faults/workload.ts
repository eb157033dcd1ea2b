import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { requireSuccess } from '../support/apiClient';
import { openConversation, sendMessages } from '../support/chat';
import { createClip } from '../support/clips';
import { createEvent, joinEvent } from '../support/events';
import { listMediaKeys, startUpload } from '../support/media';
import { connectSocket } from '../support/socket';
import { createUser } from '../support/users';
import { PAUSE_POINTS, type DatabaseControl } from './databaseControl';
import { finishUpload, putAvatar } from './mediaRequests';
import { resolveLink, type ServerProcess } from './setUpDeployment';
import { waitUntil } from './waitUntil';

/** Makes writes that the server acknowledges. `players`, `photoOwners` and `events` have one item for each of `PAUSE_POINTS`. */
export async function createAcknowledgedWrites(server: ServerProcess) {
  const [host, attendee, ...players] = await Promise.all([
    createUser(server),
    createUser(server),
    ...PAUSE_POINTS.map(() => createUser(server, { age: 15 })),
  ]);
  const events = await Promise.all(
    PAUSE_POINTS.map(title =>
      createEvent(server, host, { title, capacity: 2 }),
    ),
  );
  await Promise.all(events.map(event => joinEvent(attendee, event)));
  const photoOwners = await Promise.all(
    PAUSE_POINTS.map(() => createUser(server)),
  );
  await Promise.all(photoOwners.map(user => requireSuccess(putAvatar(user))));
  const conversationId = await openConversation(attendee, host);
  const messages = await sendMessages(server, attendee, conversationId, [
    'Which field?',
    'And when?',
  ]);
  return {
    host,
    attendee,
    players,
    photoOwners,
    events,
    conversationId,
    messages,
  };
}

export type AcknowledgedWrites = Awaited<
  ReturnType<typeof createAcknowledgedWrites>
>;

/** Sends half of `clip`. The returned function sends the rest and resolves with the response. */
async function startPartialUpload(server: ServerProcess, upload, clip: Buffer) {
  const put = request(resolveLink(server, upload.uploadUrl), {
    method: 'PUT',
    headers: { 'content-length': clip.length },
  });
  const outcome = once(put, 'response').then(
    async ([response]) => ({
      status: response.statusCode,
      body: await json(response),
    }),
    error => error,
  );
  put.write(clip.subarray(0, clip.length / 2));
  await waitUntil(() =>
    listMediaKeys(server).some(key => key.includes(upload.uploadId)),
  );
  return () => {
    put.end(clip.subarray(clip.length / 2));
    return outcome;
  };
}

/**
 * Resolves once an upload, an encode and a message are in progress, and a join,
 * an alert fan-out and a photo change are paused at each of `PAUSE_POINTS`.
 */
export async function startPausedOperations(
  server: ServerProcess,
  database: DatabaseControl,
  {
    host,
    attendee,
    players,
    photoOwners,
    events,
    conversationId,
  }: AcknowledgedWrites,
) {
  await database.waitForJobs();
  await database.addPausePoint('messages', 'during commit');
  for (const [index, point] of PAUSE_POINTS.entries()) {
    const hasTitle = `new.event_title = '${point}'`;
    const isPhotoOwner = `new.id = '${photoOwners[index].id}'`;
    await database.addPausePoint('notifications', point, hasTitle);
    await database.addPausePoint('users', point, isPhotoOwner);
  }

  const clip = await createClip();
  const hostUpload = await startUpload(host, clip.length);
  const highlight = await finishUpload(server, host, hostUpload, clip);
  const upload = await startUpload(attendee, clip.length);
  const finishPartialUpload = await startPartialUpload(server, upload, clip);
  const socket = await connectSocket(server, attendee);

  await database.pauseWrites();
  const message = { conversationId, text: 'On my way', clientId: 'paused' };
  socket.sendFrame('message.send', message);
  const alertedEvents = await Promise.all(
    PAUSE_POINTS.map(title => createEvent(server, host, { title })),
  );
  const requests = [
    ...players.map((player, index) =>
      player.post(`/events/${events[index].id}/join`),
    ),
    ...photoOwners.map(putAvatar),
  ].map(response => response.catch(error => error));
  await database.waitForPausedWrites(
    1 + alertedEvents.length + requests.length,
  );

  return {
    clip,
    upload,
    highlight,
    socket,
    message,
    alertedEvents,
    /** Resolves with the response or the network error of each interrupted request. */
    collectOutcomes: () => Promise.all([...requests, finishPartialUpload()]),
  };
}

export type PausedOperations = Awaited<
  ReturnType<typeof startPausedOperations>
>;
