import { addSectionItem } from '../server/support/people';
import { createUser } from '../server/support/users';
import { expect, expectAccessible, test } from './support';

test('a coach finds a player by a plain spelling and follows them', async ({
  server,
  openApp,
}) => {
  await createUser(server, { displayName: 'José Peña', age: 22 });
  await createUser(server, { displayName: 'Kate O’Brien', age: 22 });
  const page = await openApp(await createUser(server), '/people');

  await page.getByRole('searchbox').fill('jose pena');
  await expect(page.getByRole('heading', { name: '1 result' })).toBeVisible();
  await page.getByRole('button', { name: 'Follow José Peña' }).click();
  await expect(
    page.getByRole('button', { name: 'Following José Peña' }),
  ).toBeVisible();
  await expectAccessible(page);

  await page.getByText('José Peña').click();
  await page.getByRole('button', { name: '1 follower' }).click();
  await expect(page.getByRole('button', { name: /^Dana Coach/ })).toBeVisible();
  await expectAccessible(page);
});

test('the role and area filters narrow the people search', async ({
  server,
  openApp,
}) => {
  await createUser(server, { displayName: 'Plano Thunder', role: 'team' });
  await createUser(server, {
    displayName: 'Denver Peaks',
    role: 'team',
    homeLat: 39.739,
    homeLng: -104.985,
  });
  await createUser(server, { age: 22 });
  const page = await openApp(await createUser(server), '/people');

  await page.getByRole('button', { name: 'Role' }).click();
  await page.getByRole('radio', { name: 'Team' }).click();
  await expect(page.getByRole('heading', { name: '2 results' })).toBeVisible();
  await page.getByRole('button', { name: 'Anywhere' }).click();
  await page.getByRole('button', { name: 'Search here' }).click();

  await expect(page.getByRole('heading', { name: '1 result' })).toBeVisible();
  await expect(page.getByText('Plano Thunder')).toBeVisible();
});

test('a teen reads what following shares before the coach sees game places', async ({
  server,
  openApp,
}) => {
  const teen = await createUser(server, { age: 16 });
  const coach = await createUser(server);
  await addSectionItem(teen, 'games');
  const coachPage = await openApp(coach, `/people/${teen.id}`);
  const schedule = coachPage.getByRole('region', { name: 'Game schedule' });
  await expect(schedule).toContainText('vs. Allen Storm');
  await expect(schedule).not.toContainText(/Heritage Yards|4:00/);
  await expectAccessible(coachPage);

  const teenPage = await openApp(teen, `/people/${coach.id}`);
  await teenPage.getByRole('button', { name: 'Follow Dana Coach' }).click();
  await expect(
    teenPage.getByText('see your game times and places'),
  ).toBeVisible();
  await teenPage.getByRole('button', { name: 'Follow', exact: true }).click();
  await expect(
    teenPage.getByRole('button', { name: '1 follower' }),
  ).toBeVisible();

  await coachPage.reload();
  await expect(schedule).toContainText('Heritage Yards');
});
