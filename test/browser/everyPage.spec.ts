import { readdirSync } from 'node:fs';
import { parse } from 'node:path';
import type { Page } from '@playwright/test';

import english from '../../src/locales/en';
import spanish from '../../src/locales/es';
import { listMessages } from '../project/support/catalogs';
import { expect, test } from './support';
import { findAccessibilityViolations } from './support/accessibility';
import {
  findHorizontalOverflows,
  findInternalText,
  findSmallTargets,
} from './support/pageAudit/inspection';
import { seedAuditState } from './support/pageAudit/state';
import {
  findBrokenWords,
  findClippedPlaceholders,
  findTruncatedText,
} from './support/pageAudit/textFit';
import {
  closeDialog,
  listSessionVisits,
  openDialog,
  openPage,
  switchUser,
  type PageVisit,
  type SessionVisits,
} from './support/pageAudit/visits';

/** Tall enough for a whole page, since axe skips some rules for content that is scrolled out of view. */
const NARROW_PHONE = { viewport: { width: 320, height: 2000 } };
const SPANISH_LABELS = new Set(listMessages(spanish).map(({ text }) => text));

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

/** Users' own text may end in an ellipsis, but a label may not. */
async function auditTextFit(page: Page, visit: PageVisit) {
  await openPage(page, visit);
  const truncatedTexts = await findTruncatedText(page);
  const defects = {
    brokenWords: await findBrokenWords(page),
    clippedPlaceholders: await findClippedPlaceholders(page),
    horizontalOverflows: await findHorizontalOverflows(page),
    truncatedLabels: truncatedTexts.filter(text => SPANISH_LABELS.has(text)),
  };
  expect.soft(defects, visit.pageName).toEqual({
    brokenWords: [],
    clippedPlaceholders: [],
    horizontalOverflows: [],
    truncatedLabels: [],
  });
}

async function auditSessions(
  page: Page,
  sessions: SessionVisits[],
  auditVisit: typeof auditPage,
) {
  for (const { user, visits } of sessions) {
    if (user) {
      await switchUser(page, user);
    }
    for (const visit of visits) {
      await test.step(visit.pageName, () => auditVisit(page, visit));
    }
  }
}

test('every page is accessible and readable on a narrow phone', async ({
  server,
  openApp,
}) => {
  test.slow();
  const sessions = listSessionVisits(await seedAuditState(server), english);
  const visitedNames = sessions.flatMap(({ visits }) =>
    visits.map(visit => visit.pageName),
  );
  const pageNames = readdirSync('src/pages').map(
    fileName => parse(fileName).name,
  );
  expect(new Set(visitedNames)).toEqual(new Set(pageNames));

  const page = await openApp(null, '/', NARROW_PHONE);
  await auditSessions(page, sessions, auditPage);
});

test('Spanish text at 200% fits every page of a narrow phone', async ({
  server,
  openApp,
}) => {
  const sessions = listSessionVisits(await seedAuditState(server), spanish);
  const page = await openApp(null, '/blank.html', {
    ...NARROW_PHONE,
    locale: 'es-US',
  });
  await page.evaluate(() => localStorage.setItem('fontScale', '2'));
  await page.goto('/');
  await auditSessions(page, sessions, auditTextFit);
});
