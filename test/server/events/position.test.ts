import { expect, test } from 'vitest';

import { createEvent } from '../support/events';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser } from '../support/users';

const server = setUpTestServer();

async function createSubRequest(position: string) {
  const host = await createUser(server);
  const event = await createEvent(server, host, {
    type: 'sub_needed',
    position,
  });
  return { host, event };
}

test.each(['Catcher', 'C or 1B', 'LHP', 'Anywhere'])(
  'keeps the position %s as typed',
  async position => {
    const { event } = await createSubRequest(position);
    expect(event.position).toBe(position);
  },
);

test.each([
  ['Catcher', 'catcher'],
  ['C or 1B', 'catcher'],
  ['LHP', 'pitcher'],
  ['DH/1st base', 'first_base'],
])('finds the position %s with the filter %s', async (position, filter) => {
  const { host, event } = await createSubRequest(position);
  const { body } = await host.get(`/events?position=${filter}`);
  expect(body.items).toContainEqual(expect.objectContaining({ id: event.id }));
});

test('matches the typed positions of a request and an availability post', async () => {
  const { host, event } = await createSubRequest('Shortstop');
  const player = await createUser(server, { age: 15 });
  await createEvent(server, player, { type: 'sub_available', position: 'SS' });
  const { body } = await host.get(`/events/${event.id}/candidates`);
  expect(body.items).toMatchObject([
    { positions: ['shortstop'], reasons: ['available', 'position', 'age'] },
  ]);
});

test.each([
  ['first_base', 'First base'],
  ['Lefty who can hit', 'Lefty who can hit'],
])(
  'shows the position %s as %s on the public page',
  async (position, expected) => {
    const { event } = await createSubRequest(position);
    const { body } = await server.anonymous.get(`/e/${event.id}`);
    expect(body).toContain(`<dd>${expected}</dd>`);
  },
);
