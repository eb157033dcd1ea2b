import * as v from 'valibot';

import {
  classLevelSchema,
  emailSchema,
  idSchema,
  userSummarySchema,
} from './common';
import { birthYearSchema, displayNameSchema, sportsSchema } from './users';

export const MAX_MANAGED_CHILDREN = 12;
export const FAMILY_INVITATION_DAYS = 14;

export const newChildSchema = v.object({
  displayName: displayNameSchema,
  sports: sportsSchema,
  birthYear: birthYearSchema,
  classLevel: v.nullish(classLevelSchema),
});
export type NewChild = v.InferOutput<typeof newChildSchema>;

export const childTokenSchema = v.object({ token: v.string() });

/** Body of a guardian invitation and of a handover. */
export const newFamilyInvitationSchema = v.object({ email: emailSchema });

export const familyInvitationSchema = v.object({
  id: idSchema,
  /** `guardian`: a teen invites an adult. `handover`: a parent offers a teen their profile. */
  kind: v.picklist(['guardian', 'handover']),
  email: v.string(),
  minor: userSummarySchema,
  /** The adult who accepted a guardian invitation, or the parent who offers a handover. */
  adult: v.nullable(userSummarySchema),
  status: v.picklist(['sent', 'awaiting_approval']),
  /** What the caller can do next. Every party can also delete the invitation. */
  action: v.nullable(v.picklist(['accept', 'approve'])),
});
export type FamilyInvitation = v.InferOutput<typeof familyInvitationSchema>;

const familyChildSchema = v.object({
  ...userSummarySchema.entries,
  birthYear: v.nullable(v.number()),
  /** True if this account runs the profile, false for a linked teen with their own sign-in. */
  isManaged: v.boolean(),
  canHandOver: v.boolean(),
});
export type FamilyChild = v.InferOutput<typeof familyChildSchema>;

/** The same for every token of an account, whichever profile it acts as. */
export const familySchema = v.object({
  accountHolder: userSummarySchema,
  children: v.array(familyChildSchema),
  guardians: v.array(userSummarySchema),
  invitations: v.array(familyInvitationSchema),
  canAddChild: v.boolean(),
  canInviteGuardian: v.boolean(),
});
export type Family = v.InferOutput<typeof familySchema>;

export const familyUnreadSchema = v.object({
  /** Unread notifications plus unread conversations, for each managed child. */
  countsByChildId: v.record(v.string(), v.number()),
});
export type FamilyUnread = v.InferOutput<typeof familyUnreadSchema>;
