import { memo, useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import EmptyState from '@/components/EmptyState';
import OfflineBanner from '@/components/OfflineBanner';
import Page from '@/components/Page';
import PageHeader from '@/components/PageHeader';
import type { SearchArea } from '@/components/people/AreaChip';
import PeopleFilterBar from '@/components/people/PeopleFilterBar';
import PeopleList from '@/components/people/PeopleList';
import SearchField from '@/components/SearchField';
import SectionHeader from '@/components/SectionHeader';
import { usePeopleSearch } from '@/hooks/people';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useOwnUser } from '@/hooks/users';
import { spacing } from '@/style/theme';
import { LIMITS } from '@contract/limits';
import type { PeopleFilters } from '@contract/people';
import { formatDistance } from '@contract/formatting';

function SearchPeople(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<PeopleFilters>({});
  const [area, setArea] = useState<SearchArea | null>(null);
  const name = useDebouncedValue(text.trim());

  const clearSearch = useCallback(() => {
    setText('');
    setFilters({});
    setArea(null);
  }, []);

  return (
    <Page>
      <PageHeader title={t('people.search.title')} />
      <SearchField
        label={t('people.search.field')}
        placeholder={t('people.search.placeholder')}
        value={text}
        onChangeText={setText}
        maxLength={LIMITS.displayNameLength}
        style={styles.field}
      />
      <PeopleFilterBar
        filters={filters}
        onChangeFilters={setFilters}
        area={area}
        onChangeArea={setArea}
      />
      <OfflineBanner />
      <MemoizedResults
        name={name}
        filters={filters}
        area={area}
        onPressClear={clearSearch}
      />
    </Page>
  );
}

interface ResultsProps {
  name: string;
  filters: PeopleFilters;
  area: SearchArea | null;
  onPressClear: () => void;
}

function Results({
  name,
  filters,
  area,
  onPressClear,
}: ResultsProps): ReactElement {
  const { t } = useTranslation();
  const distanceUnit = useOwnUser().data?.distanceUnit ?? 'km';
  const query = usePeopleSearch({
    ...filters,
    q: name || undefined,
    lat: area?.place.lat,
    lng: area?.place.lng,
    radiusKm: area?.radiusKm,
  });
  const count = query.items.length;

  const header = (
    <SectionHeader
      title={
        query.hasNextPage
          ? t('people.search.manyResults', { total: count })
          : t('people.search.results', { count })
      }
      caption={
        area
          ? t('people.search.within', {
              distance: formatDistance(area.radiusKm, distanceUnit),
            })
          : t('people.search.nearestFirst')
      }
    />
  );
  return (
    <PeopleList
      query={query}
      header={count > 0 ? header : null}
      empty={
        <EmptyState
          icon="user-round-search"
          message={t('people.search.empty')}
          actionLabel={t('people.search.clear')}
          onPressAction={onPressClear}
        />
      }
    />
  );
}

const MemoizedResults = memo(Results);

const styles = StyleSheet.create({
  field: {
    marginHorizontal: spacing.gutter,
    marginTop: spacing.lg,
    marginBottom: spacing.sm,
  },
});

export default SearchPeople;
