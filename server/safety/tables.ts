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
}
