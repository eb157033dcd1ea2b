import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import PagedList from '@/components/PagedList';
import FollowButton from '@/components/people/FollowButton';
import PersonRow from '@/components/people/PersonRow';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { spacing } from '@/style/theme';
import { describePerson } from '@/utils/profileText';
import { joinDetails } from '@contract/formatting';
import type { Person } from '@contract/people';

interface PeopleListProps {
  query: PagedQuery<Person>;
  empty: ReactElement;
  header?: ReactElement | null;
}

function PeopleList({ query, empty, header }: PeopleListProps): ReactElement {
  return (
    <PagedList
      query={query}
      empty={empty}
      ListHeaderComponent={header}
      keyExtractor={person => person.id}
      renderItem={({ item }) => <MemoizedFollowableRow person={item} />}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
}

function FollowableRow({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  return (
    <PersonRow
      person={person}
      detail={describePerson(t, person)}
      caption={joinDetails([
        person.homePlace,
        person.openToSub && t('people.fields.openToSub'),
      ])}
      trailing={
        <FollowButton person={person} isCompact style={styles.followButton} />
      }
    />
  );
}

const MemoizedFollowableRow = memo(FollowableRow);

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
  followButton: { minWidth: 94 },
});

export default PeopleList;
