import { utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { SOCKET_CLOSE_CODES } from '@contract/socket';
import { requireSuccess } from '../support/apiClient';
import { listMessages } from '../support/chat';
import { inspectClip } from '../support/clips';
import { startDatabaseProxy } from '../support/databaseProxy';
import { getEvent, joinEvent, listAttendeeIds } from '../support/events';
import { downloadFile, listMediaKeys } from '../support/media';
import { listNotifications } from '../support/notifications';
import { PAUSE_POINTS } from './databaseControl';
import { createFfmpegWrapper } from './ffmpegWrapper';
import { finishUpload, putAvatar } from './mediaRequests';
import { reconnectSocket } from './reconnectSocket';
import {
  redirectUsers,
  resolveLink,
  setUpDeployment,
  type ServerProcess,
} from './setUpDeployment';
import { RECOVERY_TIMEOUT_MS } from './waitUntil';
import {
  createAcknowledgedWrites,
  startPausedOperations,
  type AcknowledgedWrites,
  type PausedOperations,
} from './workload';

const ABNORMAL_CLOSE_CODE = 1006;

const FAULTS = [
  {
    name: 'a server is killed and replaced',
    startFault: ({ server }) => server.stop('SIGKILL'),
    endFault: ({ startServer }) => startServer(),
    expectedOutcome: expect.any(Error),
    expectedCloseCode: ABNORMAL_CLOSE_CODE,
  },
  {
    name: 'all database connections are cut',
    startFault: ({ proxy }) => proxy.close(),
    endFault: ({ proxy, server }) => proxy.reopen().then(() => server),
    expectedOutcome: expect.objectContaining({
      status: 503,
      body: { code: 'unavailable', message: expect.stringMatching(/again/) },
    }),
    expectedCloseCode: SOCKET_CLOSE_CODES.serviceRestart,
  },
];

// The faults run concurrently, so that they share the wait for abandoned jobs.
describe.concurrent.each(FAULTS)('when $name', fault => {
  const deployment = setUpDeployment();
  let server: ServerProcess,
    writes: AcknowledgedWrites,
    paused: PausedOperations;
  let proxy, ffmpeg, outcomes;

  beforeAll(async () => {
    proxy = await startDatabaseProxy(deployment.databaseUrl);
    ffmpeg = await createFfmpegWrapper();
    await ffmpeg.startFault('pauseEncodes');
    const startServer = () =>
      deployment.startServer({
        ...ffmpeg.settings,
        DATABASE_URL: proxy.url,
        DATABASE_POOL_SIZE: '13',
      });
    server = await startServer();
    writes = await createAcknowledgedWrites(server);
    paused = await startPausedOperations(server, deployment.database, writes);
    await ffmpeg.waitForEncode();

    await fault.startFault({ server, proxy });
    await ffmpeg.endFault('pauseEncodes');
    outcomes = await paused.collectOutcomes();
    await deployment.database.resumeWrites();
    server = await fault.endFault({ server, proxy, startServer });

    const { host, attendee, players, photoOwners } = writes;
    redirectUsers(server, [host, attendee, ...players, ...photoOwners]);
    await deployment.database.waitForJobs();
  }, 2 * RECOVERY_TIMEOUT_MS);

  afterAll(async () => {
    await deployment.killServers();
    proxy.close();
    await ffmpeg.destroy();
  });

  describe('during the fault', { concurrent: false }, () => {
    test('no interrupted request hangs or reports success', () => {
      expect(outcomes).toEqual(Array(5).fill(fault.expectedOutcome));
    });

    test('the socket closes without acknowledging the interrupted message', async () => {
      expect(await paused.socket.closeCode).toBe(fault.expectedCloseCode);
      expect(paused.socket.listFrames('message.new')).toEqual([]);
    });
  });

  describe('after the fault', { concurrent: false }, () => {
    test('a join interrupted before its commit leaves only the acknowledged join', async () => {
      const { host, attendee, events } = writes;
      expect(await listAttendeeIds(host, events[0])).toEqual([attendee.id]);
      expect((await getEvent(host, events[0])).attendeeCount).toBe(1);
    });

    test.each(PAUSE_POINTS)(
      'retrying a join interrupted %s takes one seat and notifies once',
      async point => {
        const { host, attendee } = writes;
        const event = writes.events[PAUSE_POINTS.indexOf(point)];
        const player = writes.players[PAUSE_POINTS.indexOf(point)];
        const { attendeeCount } = await joinEvent(player, event);
        const joins = await listNotifications(host, 'joined');
        expect(attendeeCount).toBe(2);
        expect(await listAttendeeIds(host, event)).toEqual([
          attendee.id,
          player.id,
        ]);
        expect(joins.filter(row => row.targetId === event.id)).toHaveLength(2);
      },
    );

    test('each player has exactly one alert for each acknowledged event', async () => {
      const events = [...writes.events, ...paused.alertedEvents];
      for (const player of writes.players) {
        const alerts = await listNotifications(player, 'nearby_event');
        expect(alerts.map(alert => alert.targetId).sort()).toEqual(
          events.map(event => event.id).sort(),
        );
      }
    });

    test('the thread has the acknowledged messages, then the resent one once', async () => {
      const socket = await reconnectSocket(server, writes.attendee);
      socket.sendFrame('message.send', paused.message);
      const resentMessage = await socket.waitForFrame('message.new');
      expect(await listMessages(writes.host, writes.conversationId)).toEqual([
        ...writes.messages,
        resentMessage,
      ]);
    });

    test('the acknowledged highlight is encoded', async () => {
      const { processing, videoUrl } = await requireSuccess(
        writes.host.get(`/highlights/${paused.highlight.id}`),
      );
      const video = await downloadFile(resolveLink(server, videoUrl));
      expect(processing).toBe(false);
      expect(Number((await inspectClip(video)).format.duration)).toBeCloseTo(1);
    });

    test('repeating the interrupted upload gives one highlight', async () => {
      const { attendee } = writes;
      const { upload, clip } = paused;
      const { id } = await finishUpload(server, attendee, upload, clip);
      const { items } = await requireSuccess(attendee.get('/highlights'));
      expect(items).toMatchObject([{ id }]);
    });

    test('once cleanup is due, the store holds exactly the files that rows name', async () => {
      const { database } = deployment;
      await database.waitForJobs();
      for (const key of listMediaKeys(server)) {
        await utimes(join(server.mediaDirectory, key), 0, 0);
      }
      // Any write removes old partial files.
      await requireSuccess(putAvatar(writes.host));
      await database.skipJobDelays();
      await database.waitForJobs();
      const rows = await database.selectRows(
        `select unnest(array[video_key, thumb_key]) as key from highlights
         union all select avatar_key from users where avatar_key is not null`,
      );
      expect(listMediaKeys(server).sort()).toEqual(
        rows.map(row => row.key).sort(),
      );
    });
  });
});
