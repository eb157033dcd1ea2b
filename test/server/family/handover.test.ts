import { expect, test } from 'vitest';

import { requireSuccess } from '../support/apiClient';
import { createEvent, getEvent } from '../support/events';
import { setUpTestServer } from '../support/setUpTestServer';
import {
  createChild,
  createUser,
  generateEmail,
  signIn,
} from '../support/users';

const server = setUpTestServer();

async function offerHandover(email = generateEmail()) {
  const parent = await createUser(server, { role: 'parent' });
  const child = await createChild(server, parent, { age: 14 });
  const invitation = await requireSuccess(
    parent.post(`/family/children/${child.id}/handover`, { email }),
  );
  const teen = await signIn(server, email);
  const acceptHandover = () =>
    teen.post(`/family/invitations/${invitation.id}/accept`);
  return { parent, child, teen, acceptHandover };
}

test('a profile cannot be handed to a child', async () => {
  const parent = await createUser(server, { role: 'parent' });
  const child = await createChild(server, parent, { age: 13 });
  const response = await parent.post(`/family/children/${child.id}/handover`, {
    email: generateEmail(),
  });
  expect(response.body.code).toBe('too_young');
});

test('the teen sees the offer before onboarding', async () => {
  const { child, teen } = await offerHandover();
  expect((await teen.get('/family/invitations')).body.items).toMatchObject([
    { kind: 'handover', action: 'accept', minor: { id: child.id } },
  ]);
});

test('accepting makes the teen’s token act as the profile', async () => {
  const { child, teen, acceptHandover } = await offerHandover();
  await acceptHandover();
  expect((await teen.get('/me')).body).toMatchObject({
    id: child.id,
    managerId: null,
    email: teen.email,
  });
});

test('accepting ends the parent’s access to the profile', async () => {
  const { parent, child, acceptHandover } = await offerHandover();
  await acceptHandover();
  expect((await child.get('/me')).status).toBe(401);
  expect((await parent.post(`/family/children/${child.id}/token`)).status).toBe(
    404,
  );
});

test('the parent stays a guardian', async () => {
  const { parent, teen, acceptHandover } = await offerHandover();
  await acceptHandover();
  expect((await teen.get('/family')).body.guardians).toMatchObject([
    { id: parent.id },
  ]);
});

test('a new offer replaces one sent to a mistyped address', async () => {
  const { parent, child, acceptHandover } = await offerHandover();
  await parent.post(`/family/children/${child.id}/handover`, {
    email: generateEmail(),
  });
  expect((await acceptHandover()).status).toBe(404);
});

test('an account that has a profile cannot accept', async () => {
  const { email } = await createUser(server, { age: 15 });
  const { acceptHandover } = await offerHandover(email);
  expect((await acceptHandover()).body.code).toBe('profile_exists');
});

test('the teen takes over the posts that were made for them', async () => {
  const { parent, child, acceptHandover } = await offerHandover();
  const post = await createEvent(server, child, { type: 'sub_available' });
  await acceptHandover();
  expect(await getEvent(parent, post)).toMatchObject({
    hostId: child.id,
    isHost: false,
  });
});
