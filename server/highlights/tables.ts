import type { Generated } from 'kysely';

/** A video between upload-init and the creation of its highlight. */
interface UploadsTable {
  id: Generated<string>;
  ownerId: string;
  sizeBytes: number;
  createdAt: Date;
}

export interface HighlightsTable {
  id: Generated<string>;
  ownerId: string;
  /** Id of the upload that this highlight came from. */
  mediaAssetId: string;
  title: string;
  videoKey: string;
  thumbKey: string;
  durationSec: number;
  processing: boolean;
  createdAt: Date;
}

export interface HighlightsTables {
  uploads: UploadsTable;
  highlights: HighlightsTable;
}
