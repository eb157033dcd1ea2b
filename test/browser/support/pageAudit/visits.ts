import { expect, type Page } from '@playwright/test';

import { createSessionEntry } from '../../../../dev/browser/storedSession';
import type english from '../../../../src/locales/en';
import { LONG_EMAIL, type AuditState } from './state';

export interface PageVisit {
  /** Name of the file in src/pages. */
  pageName: string;
  path: string;
  /** Shows once the page has its content. */
  text: string;
  /** Runs after `path` has opened. */
  prepare?: (page: Page) => Promise<void>;
  /** English names of buttons that open a sheet or a dialog. */
  dialogButtons?: RegExp[];
}

export interface SessionVisits {
  user: { token: string; id?: string } | null;
  visits: PageVisit[];
}

async function submitEmail(page: Page, buttonName: string) {
  await page.getByRole('textbox').fill(LONG_EMAIL);
  await page.getByRole('button', { name: buttonName }).click();
}

// prettier-ignore
export function listSessionVisits(state: AuditState, catalog: typeof english): SessionVisits[] {
  const { coach, teen, team, child, newcomer, highlight, series, subRequest, conversationId } = state;
  return [
    { user: null, visits: [
      { pageName: 'Welcome', path: '/', text: catalog.auth.welcome.signUp },
      { pageName: 'SignInCode', path: '/', text: 'guadalupe', prepare: page => submitEmail(page, catalog.auth.welcome.signUp) },
    ] },
    { user: newcomer, visits: [
      { pageName: 'Onboarding', path: '/', text: catalog.onboarding.role },
    ] },
    { user: teen, visits: [
      { pageName: 'Discover', path: '/', text: 'Doubleheader', dialogButtons: [/^Filters/] },
      { pageName: 'MyEvents', path: '/my-events', text: 'Hitting lab' },
      { pageName: 'Messages', path: '/messages', text: 'Navy' },
      { pageName: 'Profile', path: '/profile', text: 'Walk-off double', dialogButtons: [/^Edit profile/, /^Delete Aces/] },
      { pageName: 'EventDetail', path: `/events/${series.id}`, text: 'Bring a bat', dialogButtons: [/^Weekly series/] },
      { pageName: 'Thread', path: `/conversations/${conversationId}`, text: 'Which uniforms?' },
      { pageName: 'Notifications', path: '/notifications', text: 'Marisol' },
      { pageName: 'SearchPeople', path: '/people', text: 'Thunder' },
      { pageName: 'UserProfile', path: `/people/${team.id}`, text: 'Select fastpitch', dialogButtons: [/^Report or block/] },
      { pageName: 'FollowList', path: `/people/${teen.id}/followers`, text: 'Marisol' },
      { pageName: 'ResumeSectionList', path: `/people/${teen.id}/resume/measurements`, text: catalog.labels.measurement.exit_velocity },
      { pageName: 'ResumeItemForm', path: '/profile/resume/games', text: catalog.resume.games.opponent },
      { pageName: 'EditProfile', path: '/profile/edit', text: catalog.people.fields.displayName },
      { pageName: 'EditPlayerFacts', path: '/profile/facts', text: catalog.people.edit.recruiting },
      { pageName: 'ScheduleImport', path: '/profile/import', text: catalog.resume.import.spreadsheetTitle },
      { pageName: 'HighlightUpload', path: '/highlights/new', text: catalog.highlights.upload.choose },
      { pageName: 'HighlightPlayer', path: `/people/${teen.id}/highlights/${highlight.id}`, text: 'Walk-off double' },
      { pageName: 'ShareResume', path: '/share-resume', text: catalog.sharing.link.activeTitle },
      { pageName: 'CalendarFeed', path: '/calendar-feed', text: catalog.sharing.feed.activeTitle },
      { pageName: 'Settings', path: '/settings', text: catalog.settings.alerts.title, dialogButtons: [/^Language/] },
      { pageName: 'Credits', path: '/settings/credits', text: catalog.settings.credits.sources.icons },
      { pageName: 'Circle', path: '/settings/circle', text: 'Thunder' },
      { pageName: 'Family', path: '/family', text: 'guadalupe' },
    ] },
    { user: coach, visits: [
      { pageName: 'EventDetail', path: `/events/${subRequest.id}`, text: 'north lot' },
      { pageName: 'EventForm', path: '/event-form', text: catalog.events.fields.description, dialogButtons: [/^Starts:/, /^Place:/] },
      { pageName: 'Attendees', path: `/events/${subRequest.id}/attendees`, text: 'Marisol' },
      { pageName: 'Candidates', path: `/events/${subRequest.id}/candidates`, text: 'Jordan' },
      { pageName: 'AnnouncementForm', path: `/events/${subRequest.id}/announcement`, text: catalog.hosting.announcements.new },
      { pageName: 'AddChild', path: '/family/new', text: catalog.family.addChild.notice },
      { pageName: 'FamilyMember', path: `/family/${child.id}`, text: catalog.family.member.delete },
      { pageName: 'TeenConversations', path: `/family/${teen.id}/conversations`, text: 'Navy' },
      { pageName: 'BlockedPeople', path: '/settings/blocked', text: 'Bollinger' },
      { pageName: 'Reports', path: '/settings/reports', text: catalog.safety.reason.child_safety },
      { pageName: 'DeleteAccount', path: '/settings/delete-account', text: 'Anika' },
    ] },
  ];
}

/** Restarts the app, signed in as `user`. */
export async function switchUser(
  page: Page,
  user: NonNullable<SessionVisits['user']>,
) {
  await page.evaluate(
    ({ name, value }) => localStorage.setItem(name, value),
    createSessionEntry(user.token, user.id ?? null),
  );
  await page.goto('/');
  await expect(page.getByRole('heading').first()).toBeVisible();
}

/** Navigates through the history, which is much faster than loading the app again. */
export async function navigateToPath(page: Page, path: string) {
  await page.evaluate(url => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

export async function openPage(page: Page, { path, text, prepare }: PageVisit) {
  await navigateToPath(page, path);
  await prepare?.(page);
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
    0,
  );
}

export async function openDialog(page: Page, buttonName: RegExp) {
  await page.getByRole('button', { name: buttonName }).click();
  // A trial click waits until the dialog has stopped moving.
  await getDismissButton(page).click({ trial: true });
  await page.waitForFunction(() => document.getAnimations().length === 0);
}

export async function closeDialog(page: Page) {
  await getDismissButton(page).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

function getDismissButton(page: Page) {
  return page
    .getByRole('dialog')
    .getByRole('button', { name: /^(Close|Cancel)$/ });
}
