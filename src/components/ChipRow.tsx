import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/style/theme';

const CHIP_GAP = 6;

interface ChipRowProps {
  /** One line that scrolls from edge to edge and includes the gutter. Otherwise chips wrap. */
  isScrollable?: boolean;
  children: ReactNode;
}

function ChipRow({
  isScrollable = false,
  children,
}: ChipRowProps): ReactElement {
  if (!isScrollable) {
    return <View style={styles.wrapping}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: CHIP_GAP },
  scroll: { flexGrow: 0, flexShrink: 0 },
  scrollContent: { gap: CHIP_GAP, paddingHorizontal: spacing.gutter },
});

export default ChipRow;
