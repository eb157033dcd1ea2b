import { beforeAll, describe, expect, test } from 'vitest';

import { MAX_REPORTS_PER_DAY, REPORT_RETENTION_DAYS } from '@contract/safety';
import { DAY_MS } from '@contract/time';
import { sweepReportsJob } from '../../../server/safety/sweep';
import { requireSuccess } from '../support/apiClient';
import {
  blockUser,
  createConversation,
  generateTexts,
  sendMessages,
} from '../support/chat';
import { createEvent } from '../support/events';
import { createHighlight, downloadFile, listMediaKeys } from '../support/media';
import {
  createModerator,
  createReport,
  listReportsOf,
} from '../support/reports';
import { setUpTestServer } from '../support/setUpTestServer';
import { createChild, createUser, type TestUser } from '../support/users';

const server = setUpTestServer();
let moderator: TestUser;

beforeAll(async () => {
  moderator = await createModerator(server);
});

function createAuthorAndReporter() {
  return Promise.all([
    createUser(server),
    createUser(server, { displayName: 'Ray Bollinger' }),
  ]);
}

describe('POST /reports', () => {
  test('keeps the content as it was when it was reported', async () => {
    const [author, reporter] = await createAuthorAndReporter();
    const event = await createEvent(server, author, {
      title: 'Send me gift cards',
    });
    await createReport(reporter, 'event', event, 'This is a scam');
    await author.patch(`/events/${event.id}`, { title: 'Tryout' });
    expect(await listReportsOf(moderator, event)).toMatchObject([
      {
        reason: 'This is a scam',
        reporterName: 'Ray Bollinger',
        author: { id: author.id },
        snapshot: { text: expect.stringContaining('gift cards') },
      },
    ]);
  });

  test('mails the moderator once for a report that is sent twice', async () => {
    const [author, reporter] = await createAuthorAndReporter();
    await server.waitForJobs();
    const mailCount = server.mailbox.listMessages(moderator.email).length;
    await Promise.all([
      createReport(reporter, 'profile', author),
      createReport(reporter, 'user', author),
    ]);
    await server.waitForJobs();
    expect(server.mailbox.listMessages(moderator.email)).toHaveLength(
      mailCount + 1,
    );
  });

  test('takes a message from its recipient after the sender has blocked them', async () => {
    const { sender, reader, conversationId } = await createConversation(server);
    const [message] = await sendMessages(server, sender, conversationId, [
      'You are benched forever',
    ]);
    await blockUser(sender, reader);
    await createReport(reader, 'message', message);
    expect(await listReportsOf(moderator, message)).toMatchObject([
      { snapshot: { text: message.text } },
    ]);
  });

  test('refuses a message from someone who cannot read it', async () => {
    const { sender, conversationId } = await createConversation(server);
    const [message] = await sendMessages(server, sender, conversationId, [
      'Private',
    ]);
    await expect(createReport(moderator, 'message', message)).rejects.toThrow(
      '404',
    );
  });

  test('does not reveal a child to a stranger', async () => {
    const [parent, stranger] = await createAuthorAndReporter();
    await expect(
      createReport(stranger, 'profile', await createChild(server, parent)),
    ).rejects.toThrow('404');
  });

  test('names the daily limit', async () => {
    const [author, reporter] = await createAuthorAndReporter();
    for (const reason of generateTexts(MAX_REPORTS_PER_DAY)) {
      await createReport(reporter, 'profile', author, reason);
    }
    await expect(createReport(reporter, 'profile', author)).rejects.toThrow(
      /429.*50 reports/,
    );
  });
});

describe('the word filter', () => {
  test('reports public text once, and refuses nothing', async () => {
    const author = await createUser(server);
    await author.patch('/me', { bio: 'Umpires are full of sh1t' });
    const { body } = await author.patch('/me', {
      bio: 'Umpires are full of sh1t',
    });
    expect(await listReportsOf(moderator, author)).toMatchObject([
      { source: 'word_filter', snapshot: { text: body.bio } },
    ]);
  });

  test('reports only the profane texts of a batch', async () => {
    const author = await createUser(server);
    const opponents = ['Aces', 'Shit Show', 'Storm', 'Heat', 'Sh1t Sox'];
    await requireSuccess(
      author.post('/games/batch', {
        games: opponents.map(opponent => ({ opponent, startAt: '2090-04-10' })),
      }),
    );
    expect(await listReportsOf(moderator, author)).toMatchObject([
      { snapshot: { text: 'Shit Show\nSh1t Sox' } },
    ]);
  });

  test('passes plain numbers', async () => {
    const event = await createEvent(server, await createUser(server), {
      description: 'Meet at 455 Main Street. The season costs $455.',
    });
    expect(await listReportsOf(moderator, event)).toEqual([]);
  });

  test('passes the words of the game', async () => {
    const event = await createEvent(server, await createUser(server), {
      title: 'Class A shortstop assists',
      description:
        'Passed balls, switch hitting, grass infield, swing analysis, bunt and pitch assessment',
    });
    expect(await listReportsOf(moderator, event)).toEqual([]);
  });
});

describe('a reported video', () => {
  test('outlives the account of its author by no more than the retention period', async () => {
    const [author, reporter] = await createAuthorAndReporter();
    const highlight = await createHighlight(author);
    await createReport(reporter, 'highlight', highlight);
    await requireSuccess(author.delete('/me'));

    server.clock.advanceTime((REPORT_RETENTION_DAYS - 1) * DAY_MS);
    await sweepReportsJob.run(server.context, {});
    await server.waitForJobs();
    const [report] = await listReportsOf(moderator, highlight);
    expect(report.author).toBeNull();
    expect(
      (await downloadFile(report.snapshot.videoUrl!)).length,
    ).toBeGreaterThan(0);

    server.clock.advanceTime(2 * DAY_MS);
    await sweepReportsJob.run(server.context, {});
    await server.waitForJobs();
    expect(await listReportsOf(moderator, highlight)).toEqual([]);
    expect(
      listMediaKeys(server).filter(key => key.startsWith('reports/')),
    ).toEqual([]);
  });
});
