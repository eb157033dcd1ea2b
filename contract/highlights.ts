import * as v from 'valibot';

import {
  createTextSchema,
  idSchema,
  pageQuerySchema,
  userSummarySchema,
} from './common';
import { LIMITS } from './limits';

export const MAX_HIGHLIGHT_TITLE_LENGTH = 60;

/** An upload fails after this long without a byte, however long it has run. */
export const UPLOAD_STALL_TIMEOUT_MS = 30_000;

/** A camera that stops at the limit records slightly past it. */
const DURATION_TOLERANCE_SEC = 0.5;

export function isVideoTooLong(durationSec: number): boolean {
  return durationSec > LIMITS.videoSeconds + DURATION_TOLERANCE_SEC;
}

export function isVideoTooLarge(sizeBytes: number): boolean {
  return sizeBytes > LIMITS.videoBytes;
}

export const uploadRequestSchema = v.object({
  sizeBytes: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(1, 'validation.highlights.emptyFile'),
  ),
  /** Advisory: the server identifies the format from the bytes. */
  contentType: v.optional(v.string()),
});
export type UploadRequest = v.InferOutput<typeof uploadRequestSchema>;

export const uploadTargetSchema = v.object({
  uploadId: idSchema,
  uploadUrl: v.string(),
});
export type UploadTarget = v.InferOutput<typeof uploadTargetSchema>;

export const highlightFieldsSchema = v.object({
  title: createTextSchema(1, MAX_HIGHLIGHT_TITLE_LENGTH),
});
export type HighlightFields = v.InferOutput<typeof highlightFieldsSchema>;

export const newHighlightSchema = v.object({
  ...highlightFieldsSchema.entries,
  uploadId: idSchema,
});
export type NewHighlight = v.InferOutput<typeof newHighlightSchema>;

export const highlightQuerySchema = v.object({
  ...pageQuerySchema.entries,
  ownerId: v.optional(idSchema),
});
export type HighlightQuery = v.InferOutput<typeof highlightQuerySchema>;

export const highlightSchema = v.object({
  id: idSchema,
  ownerId: idSchema,
  owner: userSummarySchema,
  title: v.string(),
  videoUrl: v.string(),
  thumbUrl: v.string(),
  durationSec: v.number(),
  mediaAssetId: idSchema,
  /** True while `videoUrl` is the stripped original, which some devices cannot play. */
  processing: v.boolean(),
  createdAt: v.string(),
});
export type Highlight = v.InferOutput<typeof highlightSchema>;
