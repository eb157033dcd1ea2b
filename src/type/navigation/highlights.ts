export type HighlightParams = {
  HighlightUpload: undefined;
  HighlightPlayer: { ownerId: string; highlightId: string };
};
