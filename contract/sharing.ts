import * as v from 'valibot';

import { idSchema } from './common';

const resumeLinkOptionsSchema = v.object({
  /** Covers the GPA too. */
  showSchool: v.boolean(),
  showSchedule: v.boolean(),
  showContact: v.boolean(),
  /** Adds hours and places to a minor's schedule. Only a guardian can turn it on. */
  showGameDetails: v.boolean(),
});

export const resumeLinkPatchSchema = v.partial(resumeLinkOptionsSchema);
export type ResumeLinkPatch = v.InferOutput<typeof resumeLinkPatchSchema>;

export const resumeLinkQuerySchema = v.object({
  /** A minor whose guardian the caller is. Defaults to the caller. */
  ownerId: v.optional(idSchema),
});

export const resumeLinkSchema = v.object({
  ...resumeLinkOptionsSchema.entries,
  url: v.string(),
  /** Opens the same page without counting a view. */
  previewUrl: v.string(),
  viewCount: v.number(),
  isOwnerMinor: v.boolean(),
  /** Whether the caller is a guardian of the owner. */
  isGuardian: v.boolean(),
});
export type ResumeLink = v.InferOutput<typeof resumeLinkSchema>;

export const resumeLinkStateSchema = v.object({
  link: v.nullable(resumeLinkSchema),
});
export type ResumeLinkState = v.InferOutput<typeof resumeLinkStateSchema>;

export const calendarFeedSchema = v.object({ url: v.nullable(v.string()) });
export type CalendarFeed = v.InferOutput<typeof calendarFeedSchema>;
