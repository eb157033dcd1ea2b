import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Image } from 'expo-image';

import type { Highlight } from '@contract/highlights';

interface HighlightThumbnailProps {
  highlight: Highlight;
  contentFit?: 'cover' | 'contain';
}

/** Fills its parent. The cache key outlives the signed link, so it also shows offline. */
function HighlightThumbnail({
  highlight,
  contentFit = 'cover',
}: HighlightThumbnailProps): ReactElement {
  return (
    <Image
      accessibilityLabel=""
      source={{ uri: highlight.thumbUrl, cacheKey: highlight.mediaAssetId }}
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
    />
  );
}

export default HighlightThumbnail;
