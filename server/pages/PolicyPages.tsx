import type { ReactElement } from 'react';

import { MAX_CHILD_AGE, MAX_MINOR_AGE } from '@contract/age';
import { FAMILY_INVITATION_DAYS } from '@contract/family';
import { buildMailUrl } from '@contract/formatting';
import { REPORT_RETENTION_DAYS } from '@contract/safety';
import { DAY_MS } from '@contract/time';
import { SESSION_IDLE_TIMEOUT_MS } from '../auth/sessionLookup';
import { RETENTION_MS as NOTIFICATION_RETENTION_MS } from '../notifications/records';
import { usePage } from './pageContext';
import PageLayout from './PageLayout';
import PolicySection from './PolicySection';

/** The pages quote the constants that the server enforces, so the two cannot diverge. */
const POLICY_VALUES = {
  childAge: MAX_CHILD_AGE,
  minorAge: MAX_MINOR_AGE,
  invitationDays: FAMILY_INVITATION_DAYS,
  notificationDays: NOTIFICATION_RETENTION_MS / DAY_MS,
  reportDays: REPORT_RETENTION_DAYS,
  sessionDays: SESSION_IDLE_TIMEOUT_MS / DAY_MS,
};

const PRIVACY_SECTIONS = [
  'stored',
  'temporary',
  'visibility',
  'children',
  'recipients',
  'deletion',
] as const;
const STANDARDS_SECTIONS = [
  'conduct',
  'childSafety',
  'safeguards',
  'limits',
  'reporting',
] as const;
const CONTACT_SECTIONS = ['emergency', 'childSafety', 'account'] as const;

function ContactButton(): ReactElement {
  const { t, contactEmail } = usePage();
  return (
    <a className="button standalone" href={buildMailUrl(contactEmail)}>
      {t('pages.writeTo', { contactEmail })}
    </a>
  );
}

export function PrivacyPage(): ReactElement {
  const { t } = usePage();
  return (
    <PageLayout title={t('pages.privacy.title')}>
      <p className="note">{t('pages.privacy.summary')}</p>
      {PRIVACY_SECTIONS.map(name => (
        <PolicySection
          key={name}
          title={t(`pages.privacy.${name}.title`)}
          text={t(`pages.privacy.${name}.text`, POLICY_VALUES)}
        />
      ))}
      <ContactButton />
    </PageLayout>
  );
}

export function StandardsPage(): ReactElement {
  const { t } = usePage();
  return (
    <PageLayout title={t('pages.standards.title')}>
      <p className="note">{t('pages.standards.summary')}</p>
      {STANDARDS_SECTIONS.map(name => (
        <PolicySection
          key={name}
          title={t(`pages.standards.${name}.title`)}
          text={t(`pages.standards.${name}.text`, POLICY_VALUES)}
        />
      ))}
      <ContactButton />
    </PageLayout>
  );
}

export function ContactPage(): ReactElement {
  const { t } = usePage();
  return (
    <PageLayout title={t('pages.contact.title')}>
      <p className="note">{t('pages.contact.summary')}</p>
      <ContactButton />
      {CONTACT_SECTIONS.map(name => (
        <PolicySection
          key={name}
          title={t(`pages.contact.${name}.title`)}
          text={t(`pages.contact.${name}.text`)}
        />
      ))}
    </PageLayout>
  );
}
