import { sendListMail } from '../../server/notifications/sendListMail';
import { listNotificationMails } from '../server/support/notifications';
import {
  createChild,
  createUser,
  readSignInCode,
} from '../server/support/users';
import { expect, expectAccessible, test } from './support';

const POLICY_PAGES = [
  { path: '/privacy', english: 'Privacy', spanish: 'Privacidad' },
  {
    path: '/standards',
    english: 'child-safety standards',
    spanish: 'seguridad infantil',
  },
  { path: '/contact', english: 'Contact', spanish: 'Contacto' },
];

for (const { path, english, spanish } of POLICY_PAGES) {
  test(`${path} opens with no account in both languages`, async ({
    openApp,
  }) => {
    const page = await openApp(null, `/api${path}`, { locale: 'es-US' });
    await expect(page.getByRole('heading', { level: 1 })).toContainText(
      spanish,
    );
    await page.getByRole('link', { name: 'English' }).click();
    await expect(page.getByRole('heading', { level: 1 })).toContainText(
      english,
    );
    await expectAccessible(page);
  });
}

test('a parent deletes the account from the web after seeing which children go with it', async ({
  server,
  openApp,
}) => {
  const parent = await createUser(server, { role: 'parent' });
  await createChild(server, parent, { displayName: 'Anika' });
  await createChild(server, parent, { displayName: '<b>Sam</b>' });
  const page = await openApp(null, '/api/delete-account');
  await expectAccessible(page);
  await page.getByLabel('Sign-in email').fill(parent.email);
  await page.getByRole('button', { name: 'Send code' }).click();

  await expect(page.getByRole('heading')).toHaveText('Check your email');
  await expectAccessible(page);
  await page.getByLabel('Code').fill(readSignInCode(server, parent.email));
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(
    page.getByText('deleted too: Anika and <b>Sam</b>'),
  ).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('heading')).toHaveText('Your account is deleted');
  await expectAccessible(page);
  expect(await server.db.selectFrom('users').select('id').execute()).toEqual(
    [],
  );
});

test('the link in a mail turns that mail off', async ({ server, openApp }) => {
  const user = await createUser(server);
  await sendListMail(server.context, {
    readerId: user.id,
    kind: 'cancelled',
    mailKey: '1',
    subject: 'Cancelled',
    text: 'Summer tryout',
  });
  const [mail] = listNotificationMails(server, user);
  const page = await openApp(null, mail.text.match(/http\S+/)[0]);
  await expectAccessible(page);

  await page.getByRole('button').click();

  await expect(page.getByRole('button')).toHaveCount(0);
  await expectAccessible(page);
  expect((await user.get('/me')).body.mailUrgent).toBe(false);
});
