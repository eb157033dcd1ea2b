import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import AppText from '@/components/AppText';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { spacing } from '@/style/theme';

interface SectionHeaderProps {
  title: string;
  /** Follows the title in the handwriting font. */
  caption?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

function SectionHeader({
  title,
  caption,
  trailing,
  style,
}: SectionHeaderProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.header, isTextLarge && styles.padded, style]}>
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" style={styles.text}>
          {title}
        </AppText>
        {caption ? (
          <AppText variant="hand" color="muted" style={styles.text}>
            {caption}
          </AppText>
        ) : null}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 36,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  padded: { paddingVertical: spacing.sm },
  titles: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
  trailing: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});

export default SectionHeader;
