import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import ActionBar from '@/components/ActionBar';
import AppText from '@/components/AppText';
import OfflineBanner from '@/components/OfflineBanner';
import Page from '@/components/Page';
import {
  ErrorScrollContext,
  type useErrorScroll,
} from '@/hooks/useErrorScroll';
import { colors, radii, spacing } from '@/style/theme';

interface AuthLayoutProps {
  title: string;
  /** Shown above the title. */
  header?: ReactNode;
  /** Buttons that stay above the keyboard. */
  actions: ReactNode;
  /** Lets a long form scroll to its first error. */
  errorScroll?: ReturnType<typeof useErrorScroll>;
  children: ReactNode;
}

/** A title on green over a white sheet, for the steps between Welcome and the tabs. */
function AuthLayout({
  title,
  header,
  actions,
  errorScroll,
  children,
}: AuthLayoutProps): ReactElement {
  return (
    <Page background="welcome">
      <ScrollView
        ref={errorScroll?.scrollViewRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <View ref={errorScroll?.contentRef} style={styles.content}>
          <View style={styles.header}>
            {header}
            <AppText role="heading" variant="title">
              {title}
            </AppText>
          </View>
          <OfflineBanner />
          <View style={styles.sheet}>
            <ErrorScrollContext value={errorScroll?.scrollToField ?? null}>
              {children}
            </ErrorScrollContext>
          </View>
        </View>
      </ScrollView>
      <ActionBar>{actions}</ActionBar>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: {
    alignItems: 'flex-start',
    padding: spacing.gutter,
    paddingTop: spacing.sm,
  },
  sheet: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.gutter,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.white,
  },
});

export default AuthLayout;
