import { basename } from 'node:path';
import sharp from 'sharp';

import type { Route } from '../../../server/http/route';
import { buildUnsubscribeUrl } from '../../../server/notifications/subscriptions';
import {
  EVENT_ROUTE_CASES,
  PROFILE_ROUTE_CASES,
  PUBLIC_ROUTE_CASES,
} from '../access/routeCases';
import { requireSuccess } from '../support/apiClient';
import { openConversation } from '../support/chat';
import { createClip } from '../support/clips';
import { createEvent, joinEvent } from '../support/events';
import { linkGuardian } from '../support/family';
import { startUpload, uploadFile } from '../support/media';
import { createReport } from '../support/reports';
import { buildCalendar } from '../support/scheduleFiles';
import type { TestServer } from '../support/testServer';
import {
  createUser,
  generateEmail,
  readSignInCode,
  signIn,
} from '../support/users';
import type { RouteTarget } from './generateRequests';
import { listKnownValues, type Records } from './records';

const ROUTE_CASES = {
  ...PUBLIC_ROUTE_CASES,
  ...EVENT_ROUTE_CASES,
  ...PROFILE_ROUTE_CASES,
};

const SCHEDULE_FILES = [
  'date,time,opponent,location\n4/17/2030,4pm,@ Storm,"Field 3, Plano"\n',
  buildCalendar([
    [
      'UID:1',
      'SUMMARY:Thunder vs Storm',
      'DTSTART;TZID=America/Chicago:20300417T160000',
      'RRULE:FREQ=WEEKLY;INTERVAL=2;COUNT=3',
      'GEO:33.01;-96.69',
    ],
  ]),
].map(text => Buffer.from(text));

function getPathSegment(url: string, index: number) {
  return new URL(url).pathname.split('/')[index];
}

function getSignedQuery(url: string) {
  return Object.fromEntries(new URL(url).searchParams);
}

/**
 * For each route that the shared records do not satisfy, a function that
 * returns its `caller`, its `files` or the values of its fields. A key is a
 * regular expression for the method and URL.
 */
function listPreparations(server: TestServer, records: Records) {
  const { user, partner, teen, moderator, highlight } = records;

  async function prepareInvitation(caller?) {
    const minor = await createUser(server, { age: 15 });
    const { id } = await requireSuccess(
      minor.post('/family/invitations', { email: user.email }),
    );
    return { caller: caller ?? minor, id };
  }

  return {
    'POST /auth/verify': async () => {
      const email = generateEmail();
      await requireSuccess(server.anonymous.post('/auth/login', { email }));
      return { email, code: readSignInCode(server, email) };
    },
    'POST /users': async () => ({ caller: await signIn(server) }),
    'POST /auth/logout|DELETE /me': async () => ({
      caller: await createUser(server),
    }),
    'POST /conversations/:id/.*': async () => {
      const caller = await createUser(server, { age: 15 });
      return { caller, id: await openConversation(partner, caller) };
    },
    'POST /delete-account': () => ({ email: generateEmail() }),
    'POST /events': () => ({ ageMin: 14, ageMax: 16 }),
    'POST /events/:id/(join|waitlist|leave|decline)': async () => ({
      id: (await createEvent(server, partner, { repeatWeeks: 2 })).id,
      attendeeIds: [user.id],
    }),
    'POST /events/:id/attendees/:userId/accept': async () => {
      const post = await createEvent(server, user, { type: 'sub_available' });
      return { id: (await joinEvent(partner, post)).id };
    },
    'POST /events/:id/attendees/:userId/approve': async () => {
      const event = await createEvent(server, user, { requiresApproval: true });
      return { id: (await joinEvent(partner, event)).id };
    },
    'GET /events/:id/candidates|POST /events/:id/invitations': async () => {
      await requireSuccess(teen.patch('/me', { openToSub: true }));
      return {
        id: (await createEvent(server, user, { type: 'sub_needed' })).id,
      };
    },
    'POST /family/invitations|.* /circle.*': () => ({ caller: teen }),
    'POST /family/invitations/:id/accept': () => prepareInvitation(user),
    'DELETE /family/invitations/:id': () => prepareInvitation(),
    'POST /family/invitations/:id/approve|DELETE /family/links/.*':
      async () => {
        const minor = await createUser(server, { age: 15 });
        await linkGuardian(minor, user);
        const { id } = await linkGuardian(minor, partner);
        return { id, userId: minor.id };
      },
    'PUT /uploads/:id': async () => {
      const { uploadId, uploadUrl } = await startUpload(user, 100);
      const files = [Buffer.alloc(100)];
      return { id: uploadId, files, ...getSignedQuery(uploadUrl) };
    },
    'POST /highlights': async () => ({
      caller: partner,
      uploadId: await uploadFile(partner, await createClip()),
    }),
    'POST /highlights/upload-init': () => ({ caller: teen }),
    'GET /media/.*': () => ({
      '*': new URL(highlight.thumbUrl).pathname.replace('/media/', ''),
      ...getSignedQuery(highlight.thumbUrl),
    }),
    'PUT /me/avatar': async () => {
      const image = sharp(Buffer.alloc(192), {
        raw: { width: 8, height: 8, channels: 3 },
      });
      return { files: [await image.jpeg().toBuffer()] };
    },
    'POST /games/batch': async () => {
      const game = { opponent: 'Storm', startAt: '2030-04-17' };
      const { id } = await requireSuccess(user.post('/games', game));
      return { replacesId: id };
    },
    'POST /games/import': () => ({ files: SCHEDULE_FILES }),
    'POST /training/suggestions/.*': () => ({ id: records.pastCamps[0].id }),
    'DELETE /training/suggestions/.*': () => ({ id: records.pastCamps[1].id }),
    '.* /unsubscribe/.*': () => {
      const url = buildUnsubscribeUrl(server.context.config, user.id, 'nearby');
      return { userId: user.id, list: 'nearby', signature: basename(url) };
    },
    'GET /reports|POST /reports/.*': async () => ({
      caller: moderator,
      id: await createReport(moderator, 'user', await createUser(server)),
      action: 'dismiss',
    }),
    'GET /r/.*': async () => ({
      token: getPathSegment(records.resumeLink.url, 2),
      fileName: basename(new URL(highlight.thumbUrl).pathname),
    }),
    'GET /calendar/.*': async () => {
      const { url } = await requireSuccess(user.post('/me/calendar-feed'));
      return { token: getPathSegment(url, 2) };
    },
  };
}

/** Reads which record `:id` names from the path of the route's access case. */
function findRecordId(route: Route, records: Records) {
  const { path = '' } = ROUTE_CASES[`${route.method} ${route.url}`];
  const segment = path.split(/[/?]/)[route.url.split('/').indexOf(':id')];
  return records[segment?.slice(1, -1)]?.id;
}

export async function prepareRouteTarget(
  server: TestServer,
  records: Records,
  route: Route,
): Promise<RouteTarget> {
  const [, prepare] =
    Object.entries(listPreparations(server, records)).find(([pattern]) =>
      new RegExp(`^(${pattern})$`).test(`${route.method} ${route.url}`),
    ) ?? [];
  const { caller, files, ...fields } = (await prepare?.()) ?? {};
  const { user, partner, teen, child } = records;
  const callers = caller ? [caller] : [user, partner, teen, child];
  return {
    tokens: callers.map(({ token }) => token),
    files,
    defaults: fields,
    values: {
      ...listKnownValues(server, records),
      id: [findRecordId(route, records)],
      ...Object.fromEntries(
        Object.entries(fields).map(([name, value]) => [name, [value]]),
      ),
    },
  };
}
