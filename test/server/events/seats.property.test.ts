import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  createEvent,
  createPlayers,
  getEvent,
  joinWaitlist,
  listAttendeeIds,
} from '../support/events';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser, type TestUser } from '../support/users';

const PLAYER_COUNT = 12;
const QUEUED_COUNT = 8;
/** No operation names these queued players, so their positions test the order. */
const IDLE_INDEXES = [3, 6];
const ACTIONS = [
  'join',
  'waitlist',
  'waitlist',
  'leave',
  'approve',
  'approve',
  'remove',
  'deleteAccount',
  'block',
  'setCapacity',
] as const;

const server = setUpTestServer();

const operationArbitrary = fc.record({
  action: fc.constantFrom(...ACTIONS),
  playerIndex: fc
    .nat(PLAYER_COUNT - 1)
    .filter(index => !IDLE_INDEXES.includes(index)),
  dateIndex: fc.nat(1),
  scope: fc.constantFrom('date', 'series'),
  capacity: fc.integer({ min: 1, max: 5 }),
});

type Operation =
  typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Player = Awaited<ReturnType<typeof createPlayers>>[number];

function runOperation(
  { action, scope, capacity }: Operation,
  path: string,
  host: TestUser,
  player: Player,
) {
  switch (action) {
    case 'approve':
      return host.post(`${path}/attendees/${player.id}/approve`, { scope });
    case 'remove':
      return host.delete(`${path}/attendees/${player.id}?scope=${scope}`);
    case 'deleteAccount':
      return player.delete('/me');
    case 'block':
      return player.post('/blocks', { blockedId: host.id });
    case 'setCapacity':
      return host.patch(path, { capacity, scope });
    default:
      return player.post(`${path}/${action}`, { scope });
  }
}

async function expectConsistentSeats(
  host: TestUser,
  date: { id: string },
  playerIds: string[],
) {
  const event = await getEvent(host, date);
  const seatedIds = await listAttendeeIds(host, date);
  const waitingIds = await listAttendeeIds(host, date, 'status=waitlisted');
  expect([event.attendeeCount, event.waitlistCount]).toEqual([
    seatedIds.length,
    waitingIds.length,
  ]);
  expect(seatedIds.length).toBe(
    Math.min(event.capacity!, seatedIds.length + waitingIds.length),
  );
  for (const index of IDLE_INDEXES.filter(
    idle => !seatedIds.includes(playerIds[idle]),
  )) {
    expect(waitingIds).toContain(playerIds[index]);
    expect(playerIds.slice(0, index)).toEqual(
      expect.arrayContaining(seatedIds),
    );
  }
}

test('never overbooks, miscounts, deadlocks or skips the line under simultaneous writes', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.boolean(),
      fc.array(operationArbitrary, { minLength: 12, maxLength: 30 }),
      async (requiresApproval, operations) => {
        const host = await createUser(server);
        const players = await createPlayers(server, PLAYER_COUNT);
        const event = await createEvent(server, host, {
          type: 'scrimmage',
          capacity: 2,
          repeatWeeks: 2,
        });
        for (const player of players.slice(0, QUEUED_COUNT)) {
          await joinWaitlist(player, event, { scope: 'series' });
        }
        await host.patch(`/events/${event.id}`, {
          requiresApproval,
          scope: 'series',
        });
        await joinWaitlist(players[QUEUED_COUNT], event, { scope: 'series' });

        const replies = await Promise.all(
          operations.map(operation =>
            runOperation(
              operation,
              `/events/${event.seriesDates[operation.dateIndex].id}`,
              host,
              players[operation.playerIndex],
            ),
          ),
        );

        expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
        for (const date of event.seriesDates) {
          await expectConsistentSeats(
            host,
            date,
            players.map(({ id }) => id),
          );
        }
      },
    ),
    { seed: 2027, numRuns: 10, unbiased: true, endOnFailure: true },
  );
});
