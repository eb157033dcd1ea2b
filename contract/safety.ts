import * as v from 'valibot';

import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  userSummarySchema,
} from './common';
import { LIMITS } from './limits';

export const REPORT_RETENTION_DAYS = 90;
export const MAX_REPORTS_PER_DAY = 50;

const REPORT_TARGET_KINDS = [
  'profile',
  'event',
  'highlight',
  'message',
] as const;
export type ReportTargetKind = (typeof REPORT_TARGET_KINDS)[number];

/** The reasons that the app offers. The API also takes free text. */
export const REPORT_REASONS = [
  'child_safety',
  'harassment',
  'inappropriate',
  'false_identity',
  'spam',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_STATUSES = ['open', 'resolved'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

const MODERATION_ACTIONS = [
  'dismiss',
  'remove_content',
  'suspend',
  'reinstate',
  'correct_birth_year',
] as const;
export type ModerationActionKind = (typeof MODERATION_ACTIONS)[number];

const CIRCLE_REASONS = ['guardian', 'followed', 'messaged', 'host'] as const;

export const blockSchema = v.object({ blockedId: idSchema });

export const circleOwnerSchema = v.object({
  /** A minor whose guardian is asking. Defaults to the actor. */
  minorId: v.optional(idSchema),
});

export const circleQuerySchema = v.object({
  ...pageQuerySchema.entries,
  ...circleOwnerSchema.entries,
});
export type CircleQuery = v.InferOutput<typeof circleQuerySchema>;

export const circleMemberSchema = v.object({
  ...userSummarySchema.entries,
  reasons: v.array(v.picklist(CIRCLE_REASONS)),
});
export type CircleMember = v.InferOutput<typeof circleMemberSchema>;

export const newReportSchema = v.object({
  // A profile's resource is /users, so `user` names it too.
  targetKind: v.pipe(
    v.picklist([...REPORT_TARGET_KINDS, 'user']),
    v.transform(kind => (kind === 'user' ? 'profile' : kind)),
  ),
  targetId: idSchema,
  reason: createTextSchema(1, LIMITS.notesLength),
  details: v.optional(createTextSchema(0, LIMITS.notesLength), ''),
});
export type NewReport = v.InferOutput<typeof newReportSchema>;
export type ReportTarget = Pick<NewReport, 'targetKind' | 'targetId'>;

export const reportQuerySchema = v.object({
  ...pageQuerySchema.entries,
  status: v.optional(v.picklist(REPORT_STATUSES), 'open'),
});
export type ReportQuery = v.InferOutput<typeof reportQuerySchema>;

export const moderationRequestSchema = v.variant('action', [
  v.object({
    action: v.picklist(['dismiss', 'remove_content', 'suspend', 'reinstate']),
  }),
  v.object({
    action: v.literal('correct_birth_year'),
    birthYear: createIntegerSchema(1900, 9999),
  }),
]);
export type ModerationRequest = v.InferOutput<typeof moderationRequestSchema>;

export const reportSchema = v.object({
  id: idSchema,
  targetKind: v.picklist(REPORT_TARGET_KINDS),
  targetId: idSchema,
  source: v.picklist(['user', 'word_filter']),
  reason: v.string(),
  details: v.string(),
  /** Null for the word filter, and once the reporter has deleted their account. */
  reporterName: v.nullable(v.string()),
  /** The content as it was when it was reported. */
  snapshot: v.object({
    authorName: v.string(),
    text: v.string(),
    imageUrl: v.nullable(v.string()),
    videoUrl: v.nullable(v.string()),
  }),
  /** Null once the author has deleted their account. */
  author: v.nullable(
    v.object({
      id: idSchema,
      birthYear: v.nullable(v.number()),
      isSuspended: v.boolean(),
    }),
  ),
  actions: v.array(
    v.object({
      action: v.picklist(MODERATION_ACTIONS),
      moderatorName: v.nullable(v.string()),
      birthYear: v.nullable(v.number()),
      createdAt: v.string(),
    }),
  ),
  createdAt: v.string(),
});
export type Report = v.InferOutput<typeof reportSchema>;
