import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import EmptyState from '@/components/EmptyState';
import IconButton from '@/components/IconButton';
import OfflineBanner from '@/components/OfflineBanner';
import Page from '@/components/Page';
import PagedList from '@/components/PagedList';
import PageHeader from '@/components/PageHeader';
import SectionItemRow from '@/components/resume/SectionItemRow';
import SectionHeader from '@/components/SectionHeader';
import { useSectionItems } from '@/hooks/resume';
import { selectActiveProfileId, useSessionStore } from '@/stores/session';
import { spacing } from '@/style/theme';
import type { PageProps } from '@/type/navigation';

function ResumeSectionList({
  navigation,
  route,
}: PageProps<'ResumeSectionList'>): ReactElement {
  const { t } = useTranslation();
  const { ownerId, section } = route.params;
  const isOwn = useSessionStore(selectActiveProfileId) === ownerId;
  const query = useSectionItems(section, ownerId);
  const firstPastGame = query.items.find(
    item => 'isPast' in item && item.isPast,
  );

  return (
    <Page>
      <PageHeader
        title={t(`resume.${section}.title`)}
        trailing={
          isOwn && (
            <IconButton
              icon="circle-plus"
              color="deepGreen"
              label={t(`resume.${section}.add`)}
              onPress={() => navigation.navigate('ResumeItemForm', { section })}
            />
          )
        }
      />
      <OfflineBanner />
      <PagedList
        query={query}
        keyExtractor={item => item.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            {item === firstPastGame && (
              <SectionHeader title={t('resume.games.past')} />
            )}
            <SectionItemRow section={section} item={item} isEditable={isOwn} />
          </View>
        )}
        empty={<EmptyState message={t('resume.item.none')} />}
        contentContainerStyle={styles.list}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  item: { marginTop: spacing.sm },
});

export default ResumeSectionList;
