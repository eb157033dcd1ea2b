import { expect, test } from 'vitest';

import { DAY_MS } from '@contract/time';
import { unlinkAdultsJob } from '../../../server/family/guardianships';
import { linkGuardian } from '../support/family';
import { setUpTestServer } from '../support/setUpTestServer';
import {
  createChild,
  createUser,
  generateEmail,
  signIn,
} from '../support/users';

const server = setUpTestServer();

const createTeen = (age = 15) =>
  createUser(server, { age, displayName: 'Maya Torres' });
const createParent = () => createUser(server, { role: 'parent' });

async function listGuardianIds(teen) {
  return (await teen.get('/family')).body.guardians.map(
    guardian => guardian.id,
  );
}

async function createLinkedPair(age?: number) {
  const [teen, guardian] = await Promise.all([createTeen(age), createParent()]);
  await linkGuardian(teen, guardian);
  return { teen, guardian };
}

async function sendInvitation(teen, email: string) {
  const { body } = await teen.post('/family/invitations', { email });
  return `/family/invitations/${body.id}`;
}

test('a repeated invitation sends one mail that names the teen', async () => {
  const [teen, email] = [await createTeen(), generateEmail()];
  await Promise.all([sendInvitation(teen, email), sendInvitation(teen, email)]);
  await server.waitForJobs();
  expect(server.mailbox.listMessages(email)).toMatchObject([
    { subject: expect.stringContaining('Maya Torres') },
  ]);
});

test('accepting links the first guardian', async () => {
  const { teen, guardian } = await createLinkedPair();
  expect(await listGuardianIds(teen)).toEqual([guardian.id]);
  expect((await guardian.get('/family')).body.children).toMatchObject([
    { id: teen.id, isManaged: false },
  ]);
});

test('an adult cannot start a link', async () => {
  const [teen, adult] = await Promise.all([createTeen(), createParent()]);
  expect(
    (await adult.post('/family/invitations', { email: teen.email })).status,
  ).toBe(403);
});

test('only the invited address can accept', async () => {
  const [teen, stranger] = await Promise.all([createTeen(), createParent()]);
  const path = await sendInvitation(teen, generateEmail());
  expect((await stranger.post(`${path}/accept`)).status).toBe(404);
  expect((await teen.post(`${path}/accept`)).status).toBe(403);
});

test('a minor cannot become a guardian', async () => {
  const [teen, friend] = await Promise.all([createTeen(), createTeen(18)]);
  const path = await sendInvitation(teen, friend.email);
  expect((await friend.post(`${path}/accept`)).body.code).toBe(
    'adult_required',
  );
});

test('a cancelled invitation cannot be accepted', async () => {
  const [teen, adult] = await Promise.all([createTeen(), createParent()]);
  const path = await sendInvitation(teen, adult.email);
  await teen.delete(path);
  expect((await adult.post(`${path}/accept`)).status).toBe(404);
});

test('an invitation expires after 14 days', async () => {
  const [teen, adult] = await Promise.all([createTeen(), createParent()]);
  const path = await sendInvitation(teen, adult.email);
  server.clock.advanceTime(14 * DAY_MS);
  expect((await adult.post(`${path}/accept`)).status).toBe(404);
});

test('a teen sends 5 invitations a day', async () => {
  const teen = await createTeen();
  const responses = await Promise.all(
    Array.from({ length: 6 }, () =>
      teen.post('/family/invitations', { email: generateEmail() }),
    ),
  );
  expect(responses.map(response => response.status).sort()).toEqual([
    201, 201, 201, 201, 201, 429,
  ]);
});

test('a second guardian is linked only once the first approves', async () => {
  const { teen, guardian } = await createLinkedPair();
  const secondGuardian = await createParent();
  const invitation = await linkGuardian(teen, secondGuardian);
  expect(await listGuardianIds(teen)).toEqual([guardian.id]);
  await guardian.post(`/family/invitations/${invitation.id}/approve`);
  expect(await listGuardianIds(teen)).toEqual([guardian.id, secondGuardian.id]);
});

test('neither the teen nor the second guardian can approve', async () => {
  const { teen } = await createLinkedPair();
  const secondGuardian = await createParent();
  const { id } = await linkGuardian(teen, secondGuardian);
  expect((await teen.post(`/family/invitations/${id}/approve`)).status).toBe(
    403,
  );
  expect(
    (await secondGuardian.post(`/family/invitations/${id}/approve`)).status,
  ).toBe(403);
});

test('a linked guardian cannot get the teen’s token', async () => {
  const { teen, guardian } = await createLinkedPair();
  expect(
    (await guardian.post(`/family/children/${teen.id}/token`)).status,
  ).toBe(404);
});

test('ending the link notifies the guardian', async () => {
  const { teen, guardian } = await createLinkedPair();
  await teen.delete(`/family/links/${guardian.id}`);
  expect(await listGuardianIds(teen)).toEqual([]);
  expect((await guardian.get('/notifications')).body.items[0]).toMatchObject({
    kind: 'guardian_unlinked',
    targetId: teen.id,
  });
});

test('a parent cannot unlink a profile that they run', async () => {
  const parent = await createParent();
  const child = await createChild(server, parent);
  expect((await parent.delete(`/family/links/${child.id}`)).status).toBe(404);
});

test('the link ends when the teen becomes an adult', async () => {
  const [older, younger] = await Promise.all([
    createLinkedPair(18),
    createLinkedPair(15),
  ]);
  server.clock.advanceTime(366 * DAY_MS);
  await unlinkAdultsJob.run(server.context, {});
  expect(await listGuardianIds(await signIn(server, older.teen.email))).toEqual(
    [],
  );
  expect(
    await listGuardianIds(await signIn(server, younger.teen.email)),
  ).toEqual([younger.guardian.id]);
});
