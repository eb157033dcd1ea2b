export interface HighlightsTables {}
