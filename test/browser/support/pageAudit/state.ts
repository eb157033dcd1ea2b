import { DAY_MS } from '@contract/time';
import { requireSuccess } from '../../../server/support/apiClient';
import {
  blockUser,
  openConversation,
  sendMessages,
} from '../../../server/support/chat';
import {
  buildEventTimes,
  createEvent,
  joinEvent,
} from '../../../server/support/events';
import { linkGuardian } from '../../../server/support/family';
import { createHighlight } from '../../../server/support/media';
import { addSectionItem, followUser } from '../../../server/support/people';
import { createModerator, createReport } from '../../../server/support/reports';
import {
  addUpcomingGame,
  createResumeLink,
} from '../../../server/support/sharing';
import type { TestServer } from '../../../server/support/testServer';
import {
  createChild,
  createUser,
  signIn,
  type TestUser,
} from '../../../server/support/users';

/** Repeats `text` until it is `length` characters long. */
function repeatText(text: string, length: number) {
  return text.padEnd(length, text).trim();
}

export const LONG_EMAIL = `${repeatText('guadalupe', 60)}@example.com`;

async function createPeople(server: TestServer) {
  const [coach, teen, player, substitute, team, blocked, newcomer] =
    await Promise.all([
      createModerator(server),
      createUser(server, {
        email: `${repeatText('maya', 60)}@example.com`,
        age: 16,
        classLevel: '16U',
        displayName: repeatText('Maya Montgomery ', 60),
      }),
      createUser(server, { age: 15, displayName: repeatText('Marisol', 60) }),
      createUser(server, { age: 15, displayName: repeatText('Jordan', 60) }),
      createUser(server, {
        role: 'team',
        displayName: repeatText('Thunder', 60),
      }),
      createUser(server, { displayName: repeatText('Bollinger', 60) }),
      signIn(server),
    ]);
  const child = await createChild(server, coach, {
    age: 13,
    displayName: repeatText('Anika', 60),
  });
  await linkGuardian(teen, coach);
  await requireSuccess(teen.post('/family/invitations', { email: LONG_EMAIL }));
  await requireSuccess(
    substitute.patch('/me', { openToSub: true, positions: ['catcher'] }),
  );
  await requireSuccess(
    team.patch('/me', {
      bio: repeatText('Select fastpitch out of Plano. ', 200),
      contactEmail: LONG_EMAIL,
      contactPhone: '(972) 555-0142',
      contactVisible: true,
    }),
  );
  await followUser(teen, team);
  await followUser(player, teen);
  await blockUser(coach, blocked);
  return { coach, teen, player, team, child, newcomer };
}

async function fillResume(server: TestServer, teen: TestUser) {
  await requireSuccess(
    teen.patch('/me', {
      positions: ['shortstop', 'second_base'],
      bats: 'switch',
      throws: 'right',
      level: 'A',
      pitchStyle: 'fastpitch',
      school: repeatText('Plano East ', 80),
      gpa: 3.8,
      heightInches: 66,
    }),
  );
  await addSectionItem(teen, 'experience', {
    organization: repeatText('Aces', 100),
  });
  await addSectionItem(teen, 'training', {
    name: repeatText('Lone Star Infield Camp ', 100),
  });
  await addSectionItem(teen, 'measurements', { value: 101.5 });
  await addSectionItem(teen, 'measurements', { kind: 'throwing_velocity' });
  await addSectionItem(teen, 'measurements', {
    kind: 'home_to_first',
    value: 2.95,
  });
  await addUpcomingGame(server, teen, {
    opponent: repeatText('Allen Storm ', 100),
  });
  await createResumeLink(teen);
  await requireSuccess(teen.post('/me/calendar-feed'));
}

/** Gives every page content, with names and titles of the maximum length, many without a space. */
export async function seedAuditState(server: TestServer) {
  const people = await createPeople(server);
  const { coach, teen, player, team } = people;
  const highlight = await createHighlight(teen, {
    title: repeatText('Walk-off double ', 60),
  });
  await fillResume(server, teen);

  const series = await createEvent(server, team, {
    type: 'class',
    title: repeatText('Hitting lab fundamentals ', 80),
    placeName: repeatText('Heritage Yards ', 200),
    description: repeatText('Bring a bat. ', 200),
    feeNote: repeatText('$30 a week ', 200),
    classLevel: 'High School',
    capacity: 8,
    repeatWeeks: 3,
  });
  const subRequest = await createEvent(server, coach, {
    ...buildEventTimes(server, DAY_MS),
    type: 'sub_needed',
    title: repeatText('Doubleheader', 80),
    position: 'catcher',
    capacity: 3,
  });
  await joinEvent(teen, series);
  await joinEvent(player, subRequest);
  await requireSuccess(
    coach.post(`/events/${subRequest.id}/announcements`, {
      text: repeatText('Park in the north lot. ', 200),
    }),
  );

  const conversationId = await openConversation(teen, team);
  await sendMessages(server, teen, conversationId, ['Which uniforms?']);
  const [message] = await sendMessages(server, team, conversationId, [
    repeatText('Navy', 200),
  ]);
  await createReport(teen, 'message', message, 'child_safety');
  await server.waitForJobs();
  return { ...people, highlight, series, subRequest, conversationId };
}

export type AuditState = Awaited<ReturnType<typeof seedAuditState>>;
