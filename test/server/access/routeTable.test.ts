import { beforeAll, describe, expect, test } from 'vitest';

import { generateToken } from '../../../server/auth/secrets';
import { ROUTES } from '../../../server/domains';
import { requireSuccess } from '../support/apiClient';
import { createEvent, joinEvent } from '../support/events';
import { generateMarker, populateProfile } from '../support/populateProfile';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectSocket } from '../support/socket';
import {
  createChild,
  createUser,
  generateEmail,
  signIn,
} from '../support/users';
import {
  EVENT_ROUTE_CASES,
  PROFILE_ROUTE_CASES,
  PUBLIC_ROUTE_CASES,
} from './routeCases';

const TOKEN_ROUTE_CASES = { ...EVENT_ROUTE_CASES, ...PROFILE_ROUTE_CASES };
const ALL_ROUTE_CASES = { ...PUBLIC_ROUTE_CASES, ...TOKEN_ROUTE_CASES };
const HOME_LATITUDE = 33.051234;

const server = setUpTestServer();
let adultTarget, childTarget;

async function buildTarget(user, marker: string, event, familyIds: object) {
  const records = await populateProfile(server, user, marker);
  await joinEvent(records.partner, event);
  const ids = {
    ...Object.fromEntries(
      Object.entries(records).map(([name, record]) => [name, record.id]),
    ),
    ...familyIds,
    marker,
    forgedToken: generateToken(),
    user: user.id,
    event: event.id,
    month: event.startLocal.slice(0, 7),
    upload: records.upload.uploadId,
    conversation: records.conversationId,
    videoPath: new URL(records.highlight.videoUrl).pathname,
  };
  return { ...records, user, marker, ids };
}

beforeAll(async () => {
  const [adultMarker, childMarker] = [generateMarker(), generateMarker()];
  const adult = await createUser(server, {
    displayName: adultMarker,
    homeLat: HOME_LATITUDE,
  });
  const child = await createChild(server, adult, { displayName: childMarker });
  const teen = await createChild(server, adult, { age: 15 });
  const handover = await requireSuccess(
    adult.post(`/family/children/${teen.id}/handover`, {
      email: generateEmail(),
    }),
  );
  const familyIds = { child: child.id, handover: handover.id };
  const tryout = await createEvent(server, adult, { title: adultMarker });
  const availabilityPost = await createEvent(server, child, {
    type: 'sub_available',
  });
  adultTarget = await buildTarget(adult, adultMarker, tryout, familyIds);
  childTarget = await buildTarget(
    child,
    childMarker,
    availabilityPost,
    familyIds,
  );
  await server.waitForJobs();
});

/** Sends each case in order, and returns the statuses and bodies by route. */
async function walkRoutes(caller, target, routeCases) {
  const fillIds = (text: string) =>
    text.replace(/\{(\w+)\}/g, (_, name) => target.ids[name]);
  const statuses = {};
  const bodies = {};
  let client = caller;
  for (const [route, { path, body }] of Object.entries(routeCases)) {
    const [method, url] = route.split(' ');
    const response = await client.sendRequest(
      method,
      fillIds(path ?? url),
      body && JSON.parse(fillIds(JSON.stringify(body))),
    );
    statuses[route] = response.status;
    bodies[route] = JSON.stringify(response.body);
    if (route === 'POST /auth/logout' && caller.email) {
      client = await signIn(server, caller.email);
    }
  }
  const findRoutesContaining = (texts: string[]) =>
    Object.keys(bodies).filter(route =>
      texts.some(text => bodies[route].includes(text)),
    );
  return { statuses, findRoutesContaining };
}

function mapRouteCases(routeCases, getStatus) {
  return Object.fromEntries(
    Object.entries(routeCases).map(([route, routeCase]) => [
      route,
      getStatus(routeCase),
    ]),
  );
}

/** The family's stored rows, less those that a stranger's follow or join adds and the links that expire. */
async function readFamilyRows() {
  const { body } = await adultTarget.user.get('/me/export');
  const ignoredKeys = [
    'exportedAt',
    'notifications',
    'lastTryoutNumber',
    'avatarUrl',
    'videoUrl',
    'thumbUrl',
  ];
  return JSON.stringify(body, (key, value) =>
    ignoredKeys.includes(key) ? undefined : value,
  )
    .split(/[[\]{},]+/)
    .sort();
}

test('every route has a case', () => {
  const routeNames = ROUTES.map(route => `${route.method} ${route.url}`);
  expect(Object.keys(ALL_ROUTE_CASES).sort()).toEqual(routeNames.sort());
});

test('a signed-out caller gets a 401 from every route that is not listed as public', async () => {
  const { statuses } = await walkRoutes(
    server.anonymous,
    adultTarget,
    ALL_ROUTE_CASES,
  );
  expect(statuses).toEqual({
    ...mapRouteCases(PUBLIC_ROUTE_CASES, routeCase => routeCase.stranger),
    ...mapRouteCases(TOKEN_ROUTE_CASES, () => 401),
  });
});

describe('a stranger', () => {
  let walk, rowsBefore;
  beforeAll(async () => {
    rowsBefore = await readFamilyRows();
    walk = await walkRoutes(
      await createUser(server),
      adultTarget,
      ALL_ROUTE_CASES,
    );
  });

  test('gets the expected status from every route', () => {
    expect(walk.statuses).toEqual(
      mapRouteCases(ALL_ROUTE_CASES, routeCase => routeCase.stranger),
    );
  });

  test('receives no private data', () => {
    const { user, message, venue, resumeLink, calendarFeed } = adultTarget;
    expect(
      walk.findRoutesContaining([
        user.email,
        String(HOME_LATITUDE),
        message.text,
        venue.id,
        resumeLink.url,
        calendarFeed.url,
      ]),
    ).toEqual([]);
  });

  test('changes none of the owner’s rows', async () => {
    expect(await readFamilyRows()).toEqual(rowsBefore);
  });
});

describe('a blocked user', () => {
  let walk;
  beforeAll(async () => {
    walk = await walkRoutes(
      adultTarget.blockedUser,
      adultTarget,
      TOKEN_ROUTE_CASES,
    );
  });

  test('gets the expected status from every route', () => {
    expect(walk.statuses).toEqual(
      mapRouteCases(TOKEN_ROUTE_CASES, routeCase => routeCase.blocked),
    );
  });

  test('receives nothing about the blocker', () => {
    expect(
      walk.findRoutesContaining([adultTarget.marker, adultTarget.user.id]),
    ).toEqual([]);
  });
});

describe('a stranger who knows the ids of a child’s records', () => {
  let walk;
  beforeAll(async () => {
    walk = await walkRoutes(
      await createUser(server),
      childTarget,
      ALL_ROUTE_CASES,
    );
  });

  test('is answered as a blocked user is', () => {
    expect(walk.statuses).toMatchObject(
      mapRouteCases(PROFILE_ROUTE_CASES, routeCase => routeCase.blocked),
    );
  });

  test('receives nothing about the child', () => {
    expect(
      walk.findRoutesContaining([childTarget.marker, childTarget.user.id]),
    ).toEqual([]);
  });

  test('finds no public page for the child’s availability post', () => {
    expect(walk.statuses['GET /e/:id']).toBe(404);
  });

  test('cannot list or invite the child as a host', async () => {
    const host = await createUser(server);
    const event = await createEvent(server, host, {
      type: 'sub_needed',
      ageMin: 9,
      ageMax: 11,
    });
    const hiddenChild = await createChild(server, adultTarget.user);
    const candidates = await host.get(`/events/${event.id}/candidates`);
    const invitation = await host.post(`/events/${event.id}/invitations`, {
      inviteeId: hiddenChild.id,
    });
    expect(JSON.stringify(candidates.body.items)).not.toContain(hiddenChild.id);
    expect(invitation.status).toBe(404);
  });

  test.each(['message.send', 'message.read'])(
    'is refused the frame %s',
    async frameType => {
      const socket = await connectSocket(server, await createUser(server));
      socket.sendFrame(frameType, {
        conversationId: childTarget.conversationId,
        messageId: childTarget.message.id,
        text: 'Hi',
      });
      await socket.flushFrames();
      await socket.close();
      expect(socket.listFrames('error')).toMatchObject([{ code: 'not_found' }]);
    },
  );
});
