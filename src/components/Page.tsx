import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ColorName, colors } from '@/style/theme';

interface PageProps {
  background?: ColorName;
  /** Safe-area edges to pad. `Hero` pads the top itself; the tab bar and `ActionBar` pad the bottom. */
  edges?: readonly ('top' | 'bottom')[];
  children: ReactNode;
}

/** The frame of a screen: background, safe areas and keyboard avoidance. It adds no gutter. */
function Page({
  background = 'white',
  edges = ['top'],
  children,
}: PageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors[background] }]}>
      <View style={[styles.fill, safeAreaStyle]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default Page;
