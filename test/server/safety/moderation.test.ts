import { beforeAll, describe, expect, test } from 'vitest';

import { getBirthYear } from '@contract/age';
import { SOCKET_CLOSE_CODES } from '@contract/socket';
import { requireSuccess } from '../support/apiClient';
import {
  createConversation,
  listMessages,
  sendMessages,
} from '../support/chat';
import { createEvent } from '../support/events';
import { linkGuardian } from '../support/family';
import { createHighlight } from '../support/media';
import {
  createModerator,
  createReport,
  listReportsOf,
} from '../support/reports';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectSocket } from '../support/socket';
import {
  createChild,
  createUser,
  PLANO,
  signIn,
  type TestUser,
} from '../support/users';

const server = setUpTestServer();
let moderator: TestUser;
let reporter: TestUser;

beforeAll(async () => {
  [moderator, reporter] = await Promise.all([
    createModerator(server),
    createUser(server),
  ]);
});

function moderateReport(reportId: string, action: string, age?: number) {
  const birthYear = age && getBirthYear(age, server.clock.now());
  return requireSuccess(
    moderator.post(`/reports/${reportId}/actions`, { action, birthYear }),
  );
}

async function moderateProfile(user: TestUser, action: string, age?: number) {
  const reportId = await createReport(reporter, 'profile', user);
  await moderateReport(reportId, action, age);
  return reportId;
}

describe('moderation', () => {
  test('is closed to other accounts', async () => {
    const reportId = await createReport(
      reporter,
      'profile',
      await createUser(server),
    );
    expect((await reporter.get('/reports')).status).toBe(403);
    expect(
      (
        await reporter.post(`/reports/${reportId}/actions`, {
          action: 'suspend',
        })
      ).status,
    ).toBe(403);
  });

  test('is closed to a moderator for a report about them', async () => {
    const reportId = await createReport(reporter, 'profile', moderator);
    expect(await listReportsOf(moderator, moderator)).toEqual([]);
    await expect(moderateReport(reportId, 'dismiss')).rejects.toThrow('404');
  });

  test('resolves the report and records who acted', async () => {
    const user = await createUser(server);
    await moderateProfile(user, 'dismiss');
    expect(await listReportsOf(moderator, user, 'resolved')).toMatchObject([
      { actions: [{ action: 'dismiss', moderatorName: 'Morgan Ellis' }] },
    ]);
  });
});

describe('removing content', () => {
  test('deletes an event and resolves each of its reports', async () => {
    const event = await createEvent(server, await createUser(server));
    await createReport(await createUser(server), 'event', event);
    await moderateReport(
      await createReport(reporter, 'event', event),
      'remove_content',
    );
    expect((await reporter.get(`/events/${event.id}`)).status).toBe(404);
    expect(await listReportsOf(moderator, event)).toEqual([]);
  });

  test('deletes a highlight', async () => {
    const owner = await createUser(server);
    await moderateReport(
      await createReport(reporter, 'highlight', await createHighlight(owner)),
      'remove_content',
    );
    expect(
      (await owner.get(`/highlights?ownerId=${owner.id}`)).body.items,
    ).toEqual([]);
  });

  test('erases a message and tells open threads', async () => {
    const { sender, reader, conversationId } = await createConversation(server);
    const [message] = await sendMessages(server, sender, conversationId, [
      'Rude',
      'Polite',
    ]);
    const socket = await connectSocket(server, reader);
    await moderateReport(
      await createReport(reader, 'message', message),
      'remove_content',
    );
    expect((await socket.waitForFrame('message.removed')).messageId).toBe(
      message.id,
    );
    expect(await listMessages(reader, conversationId)).toMatchObject([
      { text: '' },
      { text: 'Polite' },
    ]);
  });

  test('resets the text of a reported profile', async () => {
    const user = await createUser(server, { displayName: 'Rude Name' });
    await user.patch('/me', { bio: 'Two rude\nlines' });
    await moderateProfile(user, 'remove_content');
    expect((await user.get('/me')).body).toMatchObject({
      displayName: 'Full Nine member',
      bio: '',
    });
  });

  test('deletes only the resume row that the word filter flagged', async () => {
    const user = await createUser(server);
    for (const organization of ['Plano Thunder', 'Shit Show']) {
      await requireSuccess(
        user.post('/experience', {
          kind: 'coaching',
          organization,
          roleOrPosition: 'Coach',
          startYear: 2020,
        }),
      );
    }
    const [report] = await listReportsOf(moderator, user);
    await moderateReport(report.id, 'remove_content');
    expect(
      (await user.get(`/experience?ownerId=${user.id}`)).body.items,
    ).toMatchObject([{ organization: 'Plano Thunder' }]);
    expect((await user.get('/me')).body.displayName).toBe(
      user.profile.displayName,
    );
  });
});

describe('a suspension', () => {
  test('ends the tokens and sockets of the account', async () => {
    const user = await createUser(server);
    const socket = await connectSocket(server, user);
    await moderateProfile(user, 'suspend');
    expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
    expect((await user.get('/me')).status).toBe(401);
  });

  test('hides every profile and event of the account', async () => {
    const user = await createUser(server);
    const teen = await createChild(server, user, { age: 16 });
    const event = await createEvent(server, user);
    await moderateProfile(teen, 'suspend');
    for (const path of [
      `/users/${user.id}`,
      `/users/${teen.id}`,
      `/events/${event.id}`,
    ]) {
      expect((await reporter.get(path)).status).toBe(404);
    }
  });

  test('bars the address from signing in', async () => {
    const user = await createUser(server);
    await moderateProfile(user, 'suspend');
    await expect(signIn(server, user.email)).rejects.toThrow('suspended');
  });

  test('can be lifted', async () => {
    const user = await createUser(server);
    await moderateReport(await moderateProfile(user, 'suspend'), 'reinstate');
    await signIn(server, user.email);
    expect((await reporter.get(`/users/${user.id}`)).status).toBe(200);
  });
});

describe('a corrected birth year', () => {
  test('stops an adult who posed as a teen from writing on an open socket', async () => {
    const [impostor, teen] = await Promise.all([
      createUser(server, { age: 15 }),
      createUser(server, { age: 15 }),
    ]);
    const { body: conversation } = await impostor.post('/conversations', {
      withUserId: teen.id,
    });
    const socket = await connectSocket(server, impostor);
    await moderateProfile(impostor, 'correct_birth_year', 40);
    socket.sendFrame('message.send', {
      conversationId: conversation.id,
      text: 'Hi',
    });
    expect((await socket.waitForFrame('error')).code).toBe('request_pending');
  });

  test('takes an adult who posed as a teen out of the circles that trusted them', async () => {
    const [impostor, teen] = await Promise.all([
      createUser(server, { age: 15 }),
      createUser(server, { age: 15 }),
    ]);
    await teen.post('/follows', { followeeId: impostor.id });
    await moderateProfile(impostor, 'correct_birth_year', 40);
    expect((await teen.get('/circle')).body.items).toEqual([]);
  });

  test('passes a child’s profile to the linked guardian', async () => {
    const [guardian, child] = await Promise.all([
      createUser(server),
      createUser(server, { age: 15 }),
    ]);
    await linkGuardian(child, guardian);
    await moderateProfile(child, 'correct_birth_year', 11);
    expect((await child.get('/me')).status).toBe(401);
    expect(
      (await guardian.post(`/family/children/${child.id}/token`)).body,
    ).toHaveProperty('token');
  });

  test('leaves a child in the search results of the people they follow', async () => {
    const [guardian, coach, child] = await Promise.all([
      createUser(server),
      createUser(server),
      createUser(server, { age: 15, displayName: 'Wendeline' }),
    ]);
    await linkGuardian(child, guardian);
    await child.post('/follows', { followeeId: coach.id });
    await moderateProfile(child, 'correct_birth_year', 11);
    expect((await coach.get('/users?q=wendeline')).body.items).toMatchObject([
      { id: child.id },
    ]);
  });

  test('keeps a child without a guardian from signing in', async () => {
    const child = await createUser(server, { age: 15 });
    const reportId = await moderateProfile(child, 'correct_birth_year', 11);
    await expect(moderateReport(reportId, 'reinstate')).rejects.toThrow(
      'holder_too_young',
    );
    await expect(signIn(server, child.email)).rejects.toThrow('403');
  });

  test('ends the guardianships of someone who turns out to be a minor', async () => {
    const [guardian, teen] = await Promise.all([
      createUser(server),
      createUser(server, { age: 15 }),
    ]);
    await linkGuardian(teen, guardian);
    await moderateProfile(guardian, 'correct_birth_year', 16);
    expect((await teen.get('/circle')).body.items).toEqual([]);
  });

  test('is refused outside the allowed ages', async () => {
    await expect(
      moderateProfile(await createUser(server), 'correct_birth_year', 2),
    ).rejects.toThrow('birth_year_out_of_range');
  });
});

test('removes a public field that the word filter reported, and no other', async () => {
  const author = await createUser(server);
  for (const name of ['Shit Field', 'Clover Field']) {
    await requireSuccess(
      author.post('/places/fields', { name, ...PLANO, isPublic: true }),
    );
  }
  const [report] = await listReportsOf(moderator, author);
  await moderateReport(report.id, 'remove_content');
  const venues = await server.db
    .selectFrom('venues')
    .select('name')
    .where('ownerId', '=', author.id)
    .execute();
  expect(venues).toEqual([{ name: 'Clover Field' }]);
});
