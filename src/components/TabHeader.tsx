import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import { sizes, spacing } from '@/style/theme';

interface TabHeaderProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The large title of a tab. */
function TabHeader({ title, leading, trailing }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.group}>
        {leading}
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </View>
      <View style={styles.group}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  group: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});

export default TabHeader;
