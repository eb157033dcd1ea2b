import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import EmptyState from '@/components/EmptyState';
import OfflineBanner from '@/components/OfflineBanner';
import Page from '@/components/Page';
import PageHeader from '@/components/PageHeader';
import PeopleList from '@/components/people/PeopleList';
import SegmentedControl from '@/components/SegmentedControl';
import { useFollowList } from '@/hooks/people';
import { useResume } from '@/hooks/resume';
import { spacing } from '@/style/theme';
import type { PageProps } from '@/type/navigation';
import { FOLLOW_LISTS } from '@contract/people';

function FollowList({
  navigation,
  route,
}: PageProps<'FollowList'>): ReactElement {
  const { t } = useTranslation();
  const { userId, list } = route.params;
  const profile = useResume(userId).data?.profile;
  const query = useFollowList(userId, list);
  const listOptions = FOLLOW_LISTS.map(value => ({
    value,
    label: t(`people.lists.${value}.title`),
  }));

  return (
    <Page>
      <PageHeader
        title={profile?.displayName ?? t(`people.lists.${list}.title`)}
      />
      <SegmentedControl
        label={t('people.lists.label')}
        options={listOptions}
        value={list}
        onChange={nextList => navigation.setParams({ list: nextList })}
        style={styles.segments}
      />
      <OfflineBanner />
      <PeopleList
        key={list}
        query={query}
        empty={
          <EmptyState
            icon="users-round"
            message={t(`people.lists.${list}.empty`)}
            actionLabel={profile?.isSelf ? t('people.search.title') : undefined}
            onPressAction={() => navigation.navigate('SearchPeople')}
          />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
});

export default FollowList;
