import type { Selectable } from 'kysely';

import type { ModerationRequest } from '@contract/safety';
import type { Actor } from '../auth/actor';
import { eraseMessageText, publishMessageRemoval } from '../chat/removeMessage';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { removeEvent } from '../events/release';
import { removeHighlight } from '../highlights/editHighlight';
import { ApiError, createNotFoundError } from '../http/errors';
import { correctBirthYear } from './correctBirthYear';
import { isReviewableBy } from './listReports';
import { removeProfileContent } from './profileContent';
import { reinstateAccount, suspendAccount } from './suspension';
import type { ReportsTable } from './tables';

type ReportRow = Selectable<ReportsTable>;

function requireAuthorId({ authorId }: ReportRow): string {
  if (!authorId) {
    throw new ApiError(409, 'safety.errors.author_deleted');
  }
  return authorId;
}

function removeContent(
  transaction: Transaction,
  context: Context,
  report: ReportRow,
): Promise<void> {
  switch (report.targetKind) {
    case 'profile':
      return removeProfileContent(transaction, requireAuthorId(report), report);
    case 'event':
      return removeEvent(transaction, context, report.targetId);
    case 'highlight':
      return removeHighlight(transaction, report.targetId);
    case 'message':
      return eraseMessageText(transaction, report.targetId);
  }
}

async function applyAction(
  transaction: Transaction,
  context: Context,
  report: ReportRow,
  request: ModerationRequest,
): Promise<void> {
  switch (request.action) {
    case 'dismiss':
      return;
    case 'remove_content':
      return removeContent(transaction, context, report);
    case 'suspend':
      return suspendAccount(transaction, context, requireAuthorId(report));
    case 'reinstate':
      return reinstateAccount(transaction, context, requireAuthorId(report));
    case 'correct_birth_year':
      return correctBirthYear(
        transaction,
        context,
        requireAuthorId(report),
        request.birthYear,
      );
  }
}

/** Applies and records the action. Removing content also resolves the other open reports of that content. */
export async function moderateReport(
  context: Context,
  moderator: Actor,
  reportId: string,
  request: ModerationRequest,
): Promise<void> {
  const report = await context.db
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', reportId)
    .where(isReviewableBy(moderator))
    .executeTakeFirstOrThrow(createNotFoundError);
  const { targetKind, targetId, authorId, text } = report;
  const isRemoval = request.action === 'remove_content';

  await context.db.transaction().execute(async transaction => {
    await applyAction(transaction, context, report, request);
    const resolvedReports = await transaction
      .updateTable('reports')
      .set({ isResolved: true })
      .where(eb =>
        eb('id', '=', reportId).or(
          isRemoval
            ? eb.and({ targetId, text, isResolved: false })
            : eb.lit(false),
        ),
      )
      .returning('id')
      .execute();
    await transaction
      .insertInto('moderationActions')
      .values(
        resolvedReports.map(({ id }) => ({
          ...request,
          reportId: id,
          authorId,
          moderatorId: moderator.userId,
          createdAt: context.clock.now(),
        })),
      )
      .execute();
  });
  if (isRemoval && targetKind === 'message') {
    await publishMessageRemoval(context, targetId);
  }
}
