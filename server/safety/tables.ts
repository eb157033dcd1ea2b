import type { Generated } from 'kysely';

import type {
  ModerationActionKind,
  Report,
  ReportTargetKind,
} from '@contract/safety';

/** Reported content, copied so that it outlives an edit or a deletion. */
export interface ContentSnapshot {
  authorName: string;
  text: string;
  imageKey: string | null;
  videoKey: string | null;
}

export interface ReportsTable extends ContentSnapshot {
  id: Generated<string>;
  targetKind: ReportTargetKind;
  targetId: string;
  source: Report['source'];
  authorId: string | null;
  reporterId: string | null;
  reason: string;
  details: Generated<string>;
  isResolved: Generated<boolean>;
  createdAt: Date;
}

export interface SafetyTables {
  blocks: { blockerId: string; blockedId: string; createdAt: Date };
  /** Each block, expanded in both directions over the profiles that the two accounts run. */
  blockedPairs: {
    userId: string;
    otherId: string;
    blockerId: string;
    blockedId: string;
  };
  /** The minor wrote to the member first, or accepted their message request. */
  circleGrants: { minorId: string; memberId: string; grantedAt: Date };
  /** Cancels the minor's earlier acts toward the member. A later act counts again. */
  circleRemovals: { minorId: string; memberId: string; removedAt: Date };
  reports: ReportsTable;
  moderationActions: {
    id: Generated<string>;
    /** Null once the report has expired. The record of the action stays. */
    reportId: string | null;
    authorId: string | null;
    moderatorId: string | null;
    action: ModerationActionKind;
    birthYear: number | null;
    createdAt: Date;
  };
}
