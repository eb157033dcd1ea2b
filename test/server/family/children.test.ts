import { expect, test } from 'vitest';

import { getBirthYear } from '@contract/age';
import { MAX_MANAGED_CHILDREN } from '@contract/family';
import { setUpTestServer } from '../support/setUpTestServer';
import { createChild, createUser, signIn } from '../support/users';

const server = setUpTestServer();

const createParent = (fields = {}) =>
  createUser(server, { role: 'parent', ...fields });
const buildChild = (age: number) => ({
  displayName: 'Riley',
  sports: ['softball'],
  birthYear: getBirthYear(age, server.clock.now()),
});

test('a child is a player with the parent’s home and radius', async () => {
  const parent = await createParent({ alertRadiusKm: 75 });
  const child = await createChild(server, parent);
  expect(child.profile).toMatchObject({
    role: 'player',
    managerId: parent.id,
    homeLat: parent.profile.homeLat,
    alertRadiusKm: 75,
  });
});

test('family members get distinct colors', async () => {
  const parent = await createParent();
  const children = [
    await createChild(server, parent),
    await createChild(server, parent),
  ];
  expect(
    new Set([parent, ...children].map(member => member.profile.color)).size,
  ).toBe(3);
});

test('a repeated Idempotency-Key adds one child', async () => {
  const parent = await createParent();
  const addChild = () =>
    parent.post('/family/children', buildChild(10), {
      'idempotency-key': 'form-1',
    });
  await Promise.all([addChild(), addChild()]);
  expect((await parent.get('/family')).body.children).toHaveLength(1);
});

test('an adult’s birth year is refused', async () => {
  const parent = await createParent();
  expect(
    (await parent.post('/family/children', buildChild(19))).body.code,
  ).toBe('not_a_minor');
});

test('a teen cannot add a child', async () => {
  const teen = await createUser(server, { age: 18 });
  expect((await teen.post('/family/children', buildChild(6))).status).toBe(403);
});

test('the number of children is limited', async () => {
  const parent = await createParent();
  const responses = await Promise.all(
    Array.from({ length: MAX_MANAGED_CHILDREN + 1 }, () =>
      parent.post('/family/children', buildChild(10)),
    ),
  );
  expect(responses.filter(response => response.status !== 201)).toMatchObject([
    { body: { code: 'too_many_children' } },
  ]);
});

test('a child’s token acts as the child', async () => {
  const child = await createChild(server, await createParent());
  expect((await child.get('/me')).body.id).toBe(child.id);
});

test('a stranger cannot get a child’s token', async () => {
  const child = await createChild(server, await createParent());
  const stranger = await createParent();
  expect(
    (await stranger.post(`/family/children/${child.id}/token`)).status,
  ).toBe(404);
});

test('signing out ends the children’s tokens of that device', async () => {
  const parent = await createParent();
  const child = await createChild(server, parent);
  await parent.post('/auth/logout');
  expect((await child.get('/me')).status).toBe(401);
});

test('signing out on another device keeps the children’s tokens', async () => {
  const parent = await createParent();
  const child = await createChild(server, parent);
  const tablet = await signIn(server, parent.email);
  await tablet.post('/auth/logout');
  expect((await child.get('/me')).status).toBe(200);
});
