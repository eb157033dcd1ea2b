import { PLANO } from '../support/users';

/**
 * How each route answers when it is aimed at another person's records.
 * `stranger` and `blocked` are the expected statuses. `{name}` in `path` and
 * `body` is replaced with the id of that record.
 */
export interface RouteCase {
  path?: string;
  body?: object;
  stranger: number;
  blocked: number;
}

const AREA = `lat=${PLANO.lat}&lng=${PLANO.lng}`;
const VISIBLE = { stranger: 200, blocked: 404 };
const OWNER_ONLY = { stranger: 403, blocked: 404 };
const HIDDEN = { stranger: 404, blocked: 404 };
const OK = { stranger: 200, blocked: 200 };
const CREATED = { stranger: 201, blocked: 201 };
const NO_CONTENT = { stranger: 204, blocked: 204 };
const FORBIDDEN = { stranger: 403, blocked: 403 };
/** The route takes no id of another person's, and is sent without its required fields. */
const INVALID = { stranger: 400, blocked: 400 };

/** Routes that need no token. Each is sent with a forged link where it takes one. */
export const PUBLIC_ROUTE_CASES: Record<string, RouteCase> = {
  'GET /health': OK,
  'GET /openapi.json': OK,
  'POST /auth/signup': INVALID,
  'POST /auth/login': INVALID,
  'POST /auth/verify': INVALID,
  'PUT /uploads/:id': {
    path: '/uploads/{upload}?signature=forged',
    ...FORBIDDEN,
  },
  'GET /media/*': {
    path: '{videoPath}?expires=9999999999&signature=forged',
    ...FORBIDDEN,
  },
  'GET /unsubscribe/:userId/:list/:signature': {
    path: '/unsubscribe/{partner}/urgent/forged',
    ...HIDDEN,
  },
  'POST /unsubscribe/:userId/:list/:signature': {
    path: '/unsubscribe/{partner}/urgent/forged',
    ...HIDDEN,
  },
  'GET /assets/:name': { path: '/assets/..%2Fpackage.json', ...HIDDEN },
  'GET /privacy': OK,
  'GET /standards': OK,
  'GET /contact': OK,
  'GET /delete-account': OK,
  'POST /delete-account': INVALID,
  'GET /r/:token': { path: '/r/{forgedToken}', ...HIDDEN },
  'GET /r/:token/photo': { path: '/r/{forgedToken}/photo', ...HIDDEN },
  'GET /r/:token/highlights/:id/:fileName': {
    path: '/r/{forgedToken}/highlights/{highlight}/video.mp4',
    ...HIDDEN,
  },
  'GET /e/:id': { path: '/e/{event}', ...OK },
  'GET /e/:id/preview.png': { path: '/e/{event}/preview.png', ...OK },
  'GET /e/:id/calendar.ics': { path: '/e/{event}/calendar.ics', ...OK },
  'GET /calendar/:token/full-nine.ics': {
    path: '/calendar/{forgedToken}/full-nine.ics',
    ...HIDDEN,
  },
};

/** Routes on an event, which a stranger can see. */
export const EVENT_ROUTE_CASES: Record<string, RouteCase> = {
  'GET /events/:id': { path: '/events/{event}', ...VISIBLE },
  'PATCH /events/:id': {
    path: '/events/{event}',
    body: { title: 'Changed' },
    ...OWNER_ONLY,
  },
  'POST /events/:id/cancel': { path: '/events/{event}/cancel', ...OWNER_ONLY },
  'GET /events/:id/calendar.ics': {
    path: '/events/{event}/calendar.ics',
    ...VISIBLE,
  },
  'GET /events/:id/attendees': {
    path: '/events/{event}/attendees',
    ...OWNER_ONLY,
  },
  'GET /events/:id/attendees.csv': {
    path: '/events/{event}/attendees.csv',
    ...OWNER_ONLY,
  },
  'POST /events/:id/attendees/:userId/approve': {
    path: '/events/{event}/attendees/{partner}/approve',
    ...OWNER_ONLY,
  },
  'POST /events/:id/attendees/:userId/accept': {
    path: '/events/{event}/attendees/{partner}/accept',
    ...OWNER_ONLY,
  },
  'DELETE /events/:id/attendees/:userId': {
    path: '/events/{event}/attendees/{partner}',
    ...OWNER_ONLY,
  },
  'PATCH /events/:id/attendees/:userId': {
    path: '/events/{event}/attendees/{partner}',
    body: { isCheckedIn: true },
    ...OWNER_ONLY,
  },
  'GET /events/:id/candidates': {
    path: '/events/{event}/candidates',
    ...OWNER_ONLY,
  },
  'GET /events/:id/invitations': {
    path: '/events/{event}/invitations',
    ...OWNER_ONLY,
  },
  'POST /events/:id/invitations': {
    path: '/events/{event}/invitations',
    body: { inviteeId: '{partner}' },
    ...OWNER_ONLY,
  },
  'GET /events/:id/announcements': {
    path: '/events/{event}/announcements',
    ...OWNER_ONLY,
  },
  'POST /events/:id/announcements': {
    path: '/events/{event}/announcements',
    body: { text: 'Hello' },
    ...OWNER_ONLY,
  },
  'POST /events/:id/join': { path: '/events/{event}/join', ...VISIBLE },
  'POST /events/:id/waitlist': { path: '/events/{event}/waitlist', ...VISIBLE },
  'POST /events/:id/leave': { path: '/events/{event}/leave', ...VISIBLE },
  'POST /events/:id/decline': { path: '/events/{event}/decline', ...VISIBLE },
};

function buildResumeSectionCases(section: string): Record<string, RouteCase> {
  const path = `/${section}/{${section}}`;
  return {
    [`GET /${section}`]: { path: `/${section}?ownerId={user}`, ...VISIBLE },
    [`POST /${section}`]: INVALID,
    [`PATCH /${section}/:id`]: { path, body: {}, ...HIDDEN },
    [`DELETE /${section}/:id`]: { path, ...HIDDEN },
  };
}

/** In order of execution: the caller's own lists follow the writes that could add the target to them. */
export const PROFILE_ROUTE_CASES: Record<string, RouteCase> = {
  'GET /users/:id': { path: '/users/{user}', ...VISIBLE },
  'GET /users/:id/resume': { path: '/users/{user}/resume', ...VISIBLE },
  'GET /users/:id/followers': { path: '/users/{partner}/followers', ...OK },
  'GET /users/:id/following': { path: '/users/{user}/following', ...VISIBLE },
  'POST /follows': {
    body: { followeeId: '{user}' },
    stranger: 201,
    blocked: 404,
  },
  ...buildResumeSectionCases('experience'),
  ...buildResumeSectionCases('games'),
  ...buildResumeSectionCases('training'),
  ...buildResumeSectionCases('measurements'),
  'POST /training/suggestions/:id/accept': {
    path: '/training/suggestions/{event}/accept',
    ...HIDDEN,
  },
  'DELETE /training/suggestions/:id': {
    path: '/training/suggestions/{event}',
    ...HIDDEN,
  },
  'POST /games/import': INVALID,
  'POST /games/batch': INVALID,

  'POST /highlights/upload-init': INVALID,
  'POST /highlights': {
    body: { uploadId: '{upload}', title: 'Stolen' },
    ...HIDDEN,
  },
  'DELETE /uploads/:id': { path: '/uploads/{upload}', ...NO_CONTENT },
  'GET /highlights': { path: '/highlights?ownerId={user}', ...VISIBLE },
  'GET /highlights/following': OK,
  'GET /highlights/:id': { path: '/highlights/{highlight}', ...VISIBLE },
  'PATCH /highlights/:id': {
    path: '/highlights/{highlight}',
    body: { title: 'Changed' },
    ...OWNER_ONLY,
  },
  'DELETE /highlights/:id': { path: '/highlights/{highlight}', ...OWNER_ONLY },
  'PUT /me/avatar': INVALID,
  'DELETE /me/avatar': NO_CONTENT,

  'POST /conversations': { body: { withUserId: '{user}' }, ...VISIBLE },
  'GET /conversations': { path: '/conversations?ownerId={user}', ...OK },
  'GET /conversations/unread': OK,
  'GET /conversations/:id': {
    path: '/conversations/{conversation}',
    ...HIDDEN,
  },
  'GET /conversations/:id/messages': {
    path: '/conversations/{conversation}/messages',
    ...HIDDEN,
  },
  'POST /conversations/:id/accept': {
    path: '/conversations/{conversation}/accept',
    ...HIDDEN,
  },
  'POST /conversations/:id/decline': {
    path: '/conversations/{conversation}/decline',
    ...HIDDEN,
  },

  'GET /family/unread': OK,
  'GET /family': OK,
  'POST /family/children': INVALID,
  'POST /family/children/:id/token': {
    path: '/family/children/{child}/token',
    ...HIDDEN,
  },
  'POST /family/children/:id/handover': {
    path: '/family/children/{child}/handover',
    body: { email: 'other@example.com' },
    ...HIDDEN,
  },
  'GET /family/invitations': OK,
  'POST /family/invitations': {
    body: { email: 'other@example.com' },
    ...FORBIDDEN,
  },
  'POST /family/invitations/:id/accept': {
    path: '/family/invitations/{handover}/accept',
    ...HIDDEN,
  },
  'POST /family/invitations/:id/approve': {
    path: '/family/invitations/{handover}/approve',
    ...HIDDEN,
  },
  'DELETE /family/invitations/:id': {
    path: '/family/invitations/{handover}',
    ...HIDDEN,
  },
  'DELETE /family/links/:userId': { path: '/family/links/{child}', ...HIDDEN },

  'GET /me/share-link': { path: '/me/share-link?ownerId={user}', ...HIDDEN },
  'PATCH /me/share-link': {
    path: '/me/share-link?ownerId={user}',
    body: { showContact: true },
    ...HIDDEN,
  },
  'DELETE /me/share-link': { path: '/me/share-link?ownerId={user}', ...HIDDEN },
  'POST /me/share-link': CREATED,
  'POST /me/calendar-feed': CREATED,
  'GET /me/calendar-feed': OK,
  'DELETE /me/calendar-feed': NO_CONTENT,

  'GET /places': { path: `/places?q={marker}&${AREA}`, ...OK },
  'GET /places/nearest': { path: `/places/nearest?${AREA}`, ...OK },
  'POST /places/fields': INVALID,
  'DELETE /places/fields/:id': { path: '/places/fields/{venue}', ...HIDDEN },

  'POST /users': INVALID,
  'GET /users': { path: '/users?q={marker}', ...OK },
  'POST /events': INVALID,
  'GET /events': { path: `/events?${AREA}`, ...OK },
  'GET /me': OK,
  'PATCH /me': { body: { id: '{user}', bio: 'Changed' }, ...OK },
  'GET /me/events': { path: '/me/events?as=attending', ...OK },
  'GET /me/events/calendar': {
    path: '/me/events/calendar?month={month}',
    ...OK,
  },
  'GET /me/invitable-events': {
    path: '/me/invitable-events?inviteeId={user}',
    ...VISIBLE,
  },
  'GET /me/export': OK,
  'GET /notifications': OK,
  'GET /notifications/unread-count': OK,
  'POST /notifications/read': { body: { throughId: '999999' }, ...OK },

  'GET /circle': { path: '/circle?minorId={child}', ...HIDDEN },
  'DELETE /circle/:memberId': {
    path: '/circle/{partner}?minorId={child}',
    ...HIDDEN,
  },
  'POST /reports': {
    body: { targetKind: 'message', targetId: '{message}', reason: 'spam' },
    ...HIDDEN,
  },
  'GET /reports': FORBIDDEN,
  'POST /reports/:id/actions': {
    path: '/reports/{user}/actions',
    body: { action: 'suspend' },
    ...FORBIDDEN,
  },
  'DELETE /follows/:followeeId': { path: '/follows/{user}', ...NO_CONTENT },
  'DELETE /blocks/:blockedId': { path: '/blocks/{user}', ...NO_CONTENT },
  'POST /blocks': {
    body: { blockedId: '{user}' },
    stranger: 204,
    blocked: 404,
  },
  'GET /blocks': OK,
  'POST /auth/logout': NO_CONTENT,
  'DELETE /me': NO_CONTENT,
};
