import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenSheetCount } from '@/stores/sheets';

/** Renders sheets above `children`, and hides `children` from VoiceOver and TalkBack while one is open. */
function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOpenSheetCount(count => count > 0);
  return (
    <BottomSheetModalProvider>
      <View
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.content}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});

export default SheetHost;
