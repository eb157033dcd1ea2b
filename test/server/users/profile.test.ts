import { describe, expect, test } from 'vitest';

import { followUser } from '../support/people';
import { setUpTestServer } from '../support/setUpTestServer';
import { createChild, createUser } from '../support/users';

const server = setUpTestServer();

const PRIVATE_DETAILS = {
  contactEmail: 'maya@example.com',
  contactPhone: '972-555-0142',
  school: 'Plano East',
  gpa: 3.8,
};

async function createOwnerAndViewer(age: number, contactVisible: boolean) {
  const [owner, viewer] = await Promise.all([
    createUser(server, { age }),
    createUser(server),
  ]);
  await owner.patch('/me', { ...PRIVATE_DETAILS, contactVisible });
  const getProfile = async () => (await viewer.get(`/users/${owner.id}`)).body;
  return { owner, viewer, getProfile };
}

describe('GET /users/:id', () => {
  test('has no birth year, coordinates or sign-in address', async () => {
    const { getProfile } = await createOwnerAndViewer(30, true);
    const fieldNames = Object.keys(await getProfile());
    expect(
      fieldNames.filter(name => /birth|Lat|Lng|^email|Key|Token/.test(name)),
    ).toEqual([]);
  });

  test('shows the details that an adult made visible', async () => {
    const { getProfile } = await createOwnerAndViewer(30, true);
    expect(await getProfile()).toMatchObject(PRIVATE_DETAILS);
  });

  test('hides contact details unless contactVisible is set', async () => {
    const { getProfile } = await createOwnerAndViewer(30, false);
    expect(await getProfile()).toMatchObject({
      contactEmail: null,
      contactPhone: null,
    });
  });

  test('hides the details of a minor from a follower', async () => {
    const { owner, viewer, getProfile } = await createOwnerAndViewer(16, true);
    await followUser(viewer, owner);
    expect(await getProfile()).toMatchObject({
      contactEmail: null,
      contactPhone: null,
      school: null,
      gpa: null,
    });
  });

  test('shows the details of a minor to someone whom the minor follows', async () => {
    const { owner, viewer, getProfile } = await createOwnerAndViewer(16, true);
    await followUser(owner, viewer);
    expect(await getProfile()).toMatchObject(PRIVATE_DETAILS);
  });

  test('hides a child from a stranger', async () => {
    const child = await createChild(
      server,
      await createUser(server, { role: 'parent' }),
    );
    const stranger = await createUser(server);
    expect((await stranger.get(`/users/${child.id}`)).status).toBe(404);
  });
});
