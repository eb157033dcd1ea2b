import type { Insertable } from 'kysely';

import type { ReportTargetKind } from '@contract/safety';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { getTranslator } from '../i18n';
import { defineJob, enqueueJob } from '../jobs/job';
import type { ReportsTable } from './tables';

/** The mail holds none of the content, so that no copy outlives the report. */
export const mailModeratorJob = defineJob<{
  email: string;
  targetKind: ReportTargetKind;
}>({
  name: 'mail_moderator',
  queue: 'mail',
  async run({ db, mailSender }, { email, targetKind }) {
    const account = await db
      .selectFrom('accounts')
      .select('language')
      .where('email', '=', email)
      .executeTakeFirst();
    const t = getTranslator(account?.language ?? 'en');
    await mailSender.send({
      to: email,
      subject: t(`safety.reportMail.subject.${targetKind}`),
      text: t('safety.reportMail.text'),
    });
  },
});

/** Stores a report, queues a mail to each moderator, and returns the report's id. */
export async function fileReport(
  transaction: Database,
  context: Context,
  report: Omit<Insertable<ReportsTable>, 'createdAt'>,
): Promise<string> {
  const { id } = await transaction
    .insertInto('reports')
    .values({ ...report, createdAt: context.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  for (const email of context.config.moderatorEmails) {
    await enqueueJob(transaction, mailModeratorJob, {
      email,
      targetKind: report.targetKind,
    });
  }
  return id;
}
