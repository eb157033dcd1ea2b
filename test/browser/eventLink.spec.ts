import ICAL from 'ical.js';

import { createEvent } from '../server/support/events';
import { fetchText } from '../server/support/sharing';
import { createUser } from '../server/support/users';
import { expect, expectAccessible, test } from './support';

test('a shared event opens with no account, and its text stays text', async ({
  server,
  openApp,
}) => {
  const host = await createUser(server, { displayName: '=1+1' });
  const event = await createEvent(server, host, { title: '"><b>Sam</b>' });
  const app = await openApp(host, `/events/${event.id}`);
  await app.getByRole('button', { name: 'Share' }).click();

  const page = await openApp(
    null,
    await app.evaluate(() => navigator.clipboard.readText()),
  );
  await expect(page.getByRole('heading')).toHaveText(event.title);
  await expect(page.locator('meta[property="og:title"]')).toHaveAttribute(
    'content',
    event.title,
  );
  await expect(page.getByText('=1+1', { exact: true })).toBeVisible();
  await expectAccessible(page);
});

test('"Open in Full Nine" opens the event in the app', async ({
  server,
  openApp,
}) => {
  const event = await createEvent(server, await createUser(server));
  const page = await openApp(
    await createUser(server, { age: 15 }),
    `/api/e/${event.id}`,
  );
  await page.getByRole('link', { name: 'Open in Full Nine' }).click();
  await expect(page.getByRole('button', { name: 'Join' })).toBeVisible();
});

test('the copied calendar link is a feed of the user’s events', async ({
  server,
  openApp,
}) => {
  const host = await createUser(server);
  const event = await createEvent(server, host);
  const app = await openApp(host, '/calendar-feed');
  await app.getByRole('button', { name: 'Create link' }).click();
  await expect(app.getByRole('button', { name: 'Subscribe' })).toBeVisible();
  await expectAccessible(app);
  await app.getByRole('button', { name: 'Copy link' }).click();

  const feed = await fetchText(
    await app.evaluate(() => navigator.clipboard.readText()),
  );
  const entry = ICAL.Component.fromString(feed).getFirstSubcomponent('vevent');
  expect(new ICAL.Event(entry).summary).toBe(event.title);
});
