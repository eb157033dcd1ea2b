import { readdirSync } from 'node:fs';
import { parse } from 'node:path';
import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { findAccessibilityViolations } from './support/accessibility';
import {
  findHorizontalOverflows,
  findInternalText,
  findSmallTargets,
} from './support/pageAudit/inspection';
import { seedAuditState } from './support/pageAudit/state';
import {
  closeDialog,
  listSessionVisits,
  openDialog,
  openPage,
  switchUser,
  type PageVisit,
} from './support/pageAudit/visits';

/** Tall enough for a whole page, since axe skips some rules for content that is scrolled out of view. */
const NARROW_PHONE = { viewport: { width: 320, height: 2000 } };

async function expectNoDefects(page: Page, screenName: string) {
  const defects = {
    accessibilityViolations: await findAccessibilityViolations(page),
    horizontalOverflows: await findHorizontalOverflows(page),
    smallTargets: await findSmallTargets(page),
    internalText: await findInternalText(page),
  };
  expect.soft(defects, screenName).toEqual({
    accessibilityViolations: [],
    horizontalOverflows: [],
    smallTargets: [],
    internalText: [],
  });
}

async function auditPage(page: Page, visit: PageVisit) {
  await openPage(page, visit);
  await expectNoDefects(page, visit.pageName);
  for (const buttonName of visit.dialogButtons ?? []) {
    await openDialog(page, buttonName);
    await expectNoDefects(page, `${visit.pageName}, dialog of ${buttonName}`);
    await closeDialog(page);
  }
}

test('every page is accessible and readable on a narrow phone', async ({
  server,
  openApp,
}) => {
  test.slow();
  const sessions = listSessionVisits(await seedAuditState(server));
  const visitedNames = sessions.flatMap(({ visits }) =>
    visits.map(visit => visit.pageName),
  );
  const pageNames = readdirSync('src/pages').map(
    fileName => parse(fileName).name,
  );
  expect(new Set(visitedNames)).toEqual(new Set(pageNames));

  const page = await openApp(null, '/', NARROW_PHONE);
  for (const { user, visits } of sessions) {
    if (user) {
      await switchUser(page, user);
    }
    for (const visit of visits) {
      await test.step(visit.pageName, () => auditPage(page, visit));
    }
  }
});
