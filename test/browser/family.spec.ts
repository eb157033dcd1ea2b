import { getBirthYear } from '@contract/age';
import { requireSuccess } from '../server/support/apiClient';
import { createEvent } from '../server/support/events';
import { linkGuardian } from '../server/support/family';
import {
  createChild,
  createUser,
  generateEmail,
  signIn,
} from '../server/support/users';
import { expect, expectAccessible, test } from './support';
import { pressButton } from './support/controls';
import {
  chooseHome,
  signInWithCode,
  fillPlayerProfile,
  finishOnboarding,
} from './support/signUp';

function createParent(server) {
  return createUser(server, { role: 'parent', displayName: 'Priya Shah' });
}

function expectFamily(user, expected) {
  return expect
    .poll(async () => (await user.get('/family')).body)
    .toMatchObject(expected);
}

test('a parent signs up and both children join one camp', async ({
  server,
  openApp,
}) => {
  const now = server.clock.now();
  const host = await createUser(server);
  const camp = await createEvent(server, host, {
    type: 'camp',
    title: 'Infield camp',
    ageMin: 9,
    ageMax: 16,
  });
  const page = await openApp(null);

  await signInWithCode(page, server);
  await fillPlayerProfile(page, 'Rohan Shah', getBirthYear(10, now));
  await expect(
    page.getByText('A parent or guardian runs the profile'),
  ).toBeVisible();
  await page.getByLabel('Parent’s name').fill('Priya Shah');
  await finishOnboarding(page);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Add a child');
  await page.getByLabel('Child’s name').fill('Anika Shah');
  await page.getByLabel('Birth year').fill(String(getBirthYear(15, now)));
  await page.getByRole('radio', { name: 'Softball' }).click();
  await expectAccessible(page);
  await pressButton(page, 'Save');

  await page.getByRole('tab', { name: 'Discover' }).click();
  await page.getByRole('button', { name: /Infield camp/ }).click();
  await pressButton(page, 'Join');
  await page.getByRole('checkbox', { name: 'Rohan Shah' }).check();
  await page.getByRole('checkbox', { name: 'Anika Shah' }).check();
  await pressButton(page.getByRole('dialog'), 'Join');

  await expect
    .poll(async () => {
      const { body } = await host.get(`/events/${camp.id}/attendees`);
      return body.items.map(attendee => attendee.displayName).sort();
    })
    .toEqual(['Anika Shah', 'Rohan Shah']);
  await expect(page.getByRole('button', { name: /^Join/ })).toHaveCount(0);
});

test('after a switch, a write belongs to the child who is named on screen', async ({
  server,
  openApp,
}) => {
  const parent = await createParent(server);
  const child = await createChild(server, parent, {
    displayName: 'Rohan Shah',
  });
  const page = await openApp(parent, '/profile');

  await page.getByRole('radio', { name: 'Rohan Shah' }).click();
  await expect(page.getByRole('heading', { name: 'Rohan Shah' })).toBeVisible();
  await pressButton(page, 'Settings');
  await page.getByRole('checkbox', { name: 'Scrimmage' }).click();

  await expect(page.getByText('Acting as Rohan Shah')).toBeVisible();
  await expect
    .poll(async () => (await child.get('/me')).body.alertTypes)
    .toContain('scrimmage');
  expect((await parent.get('/me')).body.alertTypes).toEqual([]);
});

test('the switcher shows each child’s unread count', async ({
  server,
  openApp,
}) => {
  const parent = await createParent(server);
  await createChild(server, parent, { displayName: 'Rohan Shah', age: 10 });
  await createChild(server, parent, { displayName: 'Anika Shah', age: 15 });
  await createEvent(server, await createUser(server), {
    ageMin: 9,
    ageMax: 11,
  });
  await server.waitForJobs();
  const page = await openApp(parent);

  await pressButton(page, 'Switch profile');

  await expect(
    page.getByRole('radio', { name: 'Rohan Shah, 1 unread' }),
  ).toBeVisible();
  await expect(
    page.getByRole('radio', { name: 'Anika Shah', exact: true }),
  ).toBeVisible();
  await expectAccessible(page);
});

test('a teen invites a guardian, who accepts during sign-up', async ({
  server,
  openApp,
}) => {
  const teen = await createUser(server, { age: 16 });
  const guardianEmail = generateEmail();
  const teenPage = await openApp(teen, '/family');
  await pressButton(teenPage, 'Invite a guardian');
  await teenPage.getByLabel('Guardian’s email').fill(guardianEmail);
  await pressButton(teenPage, 'Send invitation');
  await expect(
    teenPage.getByText(`Waiting for ${guardianEmail}`),
  ).toBeVisible();

  const guardianPage = await openApp(await signIn(server, guardianEmail));
  await guardianPage.getByLabel('Parent’s name').fill('Rosa Torres');
  await guardianPage.getByRole('radio', { name: 'Softball' }).click();
  await chooseHome(guardianPage, 'Plano, TX');
  await pressButton(guardianPage, 'Continue');
  await pressButton(guardianPage, 'Accept');

  await expect(
    teenPage.getByText('Rosa Torres', { exact: true }),
  ).toBeVisible();
  await expectAccessible(teenPage);
});

test('the first guardian approves a second one', async ({
  server,
  openApp,
}) => {
  const teen = await createUser(server, { age: 16 });
  const firstGuardian = await createParent(server);
  const secondGuardian = await createUser(server);
  await linkGuardian(teen, firstGuardian);
  await linkGuardian(teen, secondGuardian);
  const page = await openApp(firstGuardian, '/family');

  await pressButton(page, 'Approve');

  await expectFamily(secondGuardian, { children: [{ id: teen.id }] });
});

test('a guardian ends the link with a teen', async ({ server, openApp }) => {
  const teen = await createUser(server, { age: 16 });
  const guardian = await createParent(server);
  await linkGuardian(teen, guardian);
  const page = await openApp(guardian, `/family/${teen.id}`);
  await expect(
    page.getByRole('button', { name: 'Conversations' }),
  ).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, 'End link');
  await pressButton(page.getByRole('dialog'), 'End link');

  await expectFamily(teen, { guardians: [] });
});

test('a teen takes over the profile that a parent hands over', async ({
  server,
  openApp,
}) => {
  const parent = await createParent(server);
  const child = await createChild(server, parent, {
    displayName: 'Anika Shah',
    age: 15,
  });
  const teenEmail = generateEmail();
  const parentPage = await openApp(parent, `/family/${child.id}`);
  await pressButton(parentPage, 'Hand over this profile');
  await parentPage.getByLabel('Teen’s email').fill(teenEmail);
  await pressButton(parentPage, 'Send invitation');
  await expect(parentPage.getByText('Waiting for Anika Shah')).toBeVisible();

  const teenPage = await openApp(await signIn(server, teenEmail), '/profile');
  await pressButton(teenPage, 'Accept');
  await pressButton(teenPage, 'Not now');
  await pressButton(teenPage, 'Play ball!');

  await expect(
    teenPage.getByRole('heading', { name: 'Anika Shah' }),
  ).toBeVisible();
});

test('the parent takes over when the acting child’s token ends', async ({
  server,
  openApp,
}) => {
  const parent = await createParent(server);
  const child = await createChild(server, parent, {
    displayName: 'Rohan Shah',
  });
  const page = await openApp(parent, `/family/${child.id}`);
  await pressButton(page, 'Switch to this profile');
  await expect(page.getByRole('heading', { name: 'Rohan Shah' })).toBeVisible();

  await requireSuccess(child.delete('/me'));

  await expect(page.getByRole('heading', { name: 'Priya Shah' })).toBeVisible();
  await expect(page.getByText('Rohan Shah')).toBeHidden();
});

test('deleting a child’s profile keeps the parent’s account', async ({
  server,
  openApp,
}) => {
  const parent = await createParent(server);
  const child = await createChild(server, parent);
  const page = await openApp(parent, `/family/${child.id}`);

  await pressButton(page, 'Delete this profile');
  await pressButton(page.getByRole('dialog'), 'Delete');

  await expectFamily(parent, {
    accountHolder: { id: parent.id },
    children: [],
  });
});
