import * as v from 'valibot';

export const familyUnreadSchema = v.object({
  /** Unread notifications plus unread conversations, for each managed child. */
  countsByChildId: v.record(v.string(), v.number()),
});
export type FamilyUnread = v.InferOutput<typeof familyUnreadSchema>;
