import {
  createUser,
  generateEmail,
  readSignInCode,
} from '../server/support/users';
import { expect, expectAccessible, test } from './support';
import { requestCode } from './support/signUp';

test('a malformed email is refused beside its field', async ({ openApp }) => {
  const page = await openApp(null);

  await page.getByRole('textbox', { name: 'Email' }).fill('maya@example');
  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByRole('alert')).toContainText('Enter an email address');
  await expectAccessible(page);
});

test('a wrong code shows the refusal and stays in the field', async ({
  server,
  openApp,
}) => {
  const email = generateEmail();
  const page = await openApp(null);
  await requestCode(page, email);
  const wrongCode =
    readSignInCode(server, email) === '000000' ? '111111' : '000000';

  await page.getByRole('textbox', { name: 'Code' }).fill(wrongCode);

  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await expect(page.getByRole('textbox', { name: 'Code' })).toHaveValue(
    wrongCode,
  );
  await expectAccessible(page);
});

test('a code pasted with spaces takes a returning user to Discover', async ({
  server,
  openApp,
}) => {
  const { email } = await createUser(server);
  const page = await openApp(null);
  await requestCode(page, email, 'Sign in');
  const code = readSignInCode(server, email);

  await page
    .getByRole('textbox', { name: 'Code' })
    .fill(` ${code.slice(0, 3)} ${code.slice(3)} `);

  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
});

test('Welcome follows the device language', async ({ openApp }) => {
  const page = await openApp(null, '/', { locale: 'es-MX' });

  await expect(
    page.getByRole('button', { name: 'Crear cuenta' }),
  ).toBeVisible();
});
