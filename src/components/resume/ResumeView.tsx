import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useQueryClient } from '@tanstack/react-query';

import Hero from '@/components/Hero';
import HighlightsSection from '@/components/highlights/HighlightsSection';
import OfflineBanner from '@/components/OfflineBanner';
import Page from '@/components/Page';
import FactsCard from '@/components/people/FactsCard';
import ResumeSection from '@/components/resume/ResumeSection';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import { spacing } from '@/style/theme';
import { SECTION_ORDER_BY_ROLE, type Resume } from '@contract/resume';

interface ResumeViewProps {
  resume: Resume;
  hero: ReactNode;
  /** The buttons of the facts card. */
  actions: ReactNode;
  /** Shown between the facts card and the sections. */
  children?: ReactNode;
}

/** The page of a profile, own or another's. */
function ResumeView({
  resume,
  hero,
  actions,
  children,
}: ResumeViewProps): ReactElement {
  const { profile } = resume;
  const queryClient = useQueryClient();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(useTabBarInset(), insets.bottom) + spacing.lg;
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshResume = async () => {
    setIsRefreshing(true);
    // The highlights and the family switcher have queries of their own.
    await queryClient.refetchQueries({ type: 'active' });
    setIsRefreshing(false);
  };

  return (
    <Page edges={[]}>
      <ScrollView
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshResume}
            progressViewOffset={insets.top}
          />
        }>
        {hero}
        <View style={[styles.content, { paddingBottom }]}>
          <FactsCard resume={resume} actions={actions} />
          <OfflineBanner style={styles.banner} />
          {children}
          {SECTION_ORDER_BY_ROLE[profile.role].map(section =>
            section === 'highlights' ? (
              <HighlightsSection
                key={section}
                ownerId={profile.id}
                isOwn={profile.isSelf}
              />
            ) : (
              <ResumeSection key={section} section={section} resume={resume} />
            ),
          )}
        </View>
      </ScrollView>
      {/* Keeps the light status bar readable once the hero has scrolled away. */}
      <Hero
        color={profile.color}
        style={[styles.statusBar, { paddingTop: insets.top }]}>
        {null}
      </Hero>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  banner: { marginHorizontal: 0, marginVertical: 0 },
  statusBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingBottom: 0,
  },
});

export default ResumeView;
