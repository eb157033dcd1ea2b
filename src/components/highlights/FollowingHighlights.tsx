import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';

import AppText from '@/components/AppText';
import FontScaleLimit from '@/components/FontScaleLimit';
import HighlightPolaroid from '@/components/highlights/HighlightPolaroid';
import QueryContent from '@/components/QueryContent';
import SectionHeader from '@/components/SectionHeader';
import { useFollowingHighlights } from '@/hooks/highlights';
import { spacing } from '@/style/theme';
import type { Highlight } from '@contract/highlights';

/** The newest highlights of followed profiles; nothing if there are none. Place it inside the gutter. */
function FollowingHighlights(): ReactElement | null {
  const { t } = useTranslation();
  const query = useFollowingHighlights();
  if (query.data && query.items.length === 0) {
    return null;
  }
  const onEndReached = () => {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  };

  return (
    <View>
      <SectionHeader title={t('highlights.newest')} />
      <QueryContent query={query} isCompact>
        {() => (
          <FlatList
            horizontal
            data={query.items}
            renderItem={renderHighlight}
            onEndReached={onEndReached}
            showsHorizontalScrollIndicator={false}
            style={styles.list}
            contentContainerStyle={styles.content}
          />
        )}
      </QueryContent>
    </View>
  );
}

function renderHighlight({
  item,
  index,
}: ListRenderItemInfo<Highlight>): ReactElement {
  return (
    <View style={styles.item}>
      <HighlightPolaroid highlight={item} index={index} />
      <FontScaleLimit>
        <AppText variant="caption" color="muted" numberOfLines={1} isCentered>
          {item.owner.displayName}
        </AppText>
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  item: { width: 136, gap: spacing.sm, marginRight: spacing.md },
});

export default FollowingHighlights;
