import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import EmptyState from '@/components/EmptyState';
import ErrorState from '@/components/ErrorState';
import IconButton from '@/components/IconButton';
import ListRow from '@/components/ListRow';
import Notice from '@/components/Notice';
import QueryFallback from '@/components/QueryFallback';
import { useDeleteVenue, usePlaceSearch } from '@/hooks/places';
import { useConfirm } from '@/hooks/useConfirm';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { PlaceRules } from '@/utils/placePurposes';
import { parseCoordinates } from '@contract/coordinates';
import type { Place } from '@contract/places';

interface PlaceResultListProps {
  text: string;
  rules: PlaceRules;
  onSelect: (place: Place) => void;
}

function PlaceResultList({
  text,
  rules,
  onSelect,
}: PlaceResultListProps): ReactElement | null {
  const { t } = useTranslation();
  const searchText = useDebouncedValue(text);
  const query = usePlaceSearch(searchText, rules);
  const { places = [], problem } = query.data ?? {};

  if (searchText === '' && (places.length === 0 || query.isPlaceholderData)) {
    return null;
  }
  if (query.isPaused && (query.isPlaceholderData || !query.data)) {
    return <ErrorState isCompact isOffline message={t('places.offline')} />;
  }
  if (problem) {
    return <Notice tone="error" text={t(`places.pasted.${problem}`)} />;
  }
  if (places.length === 0) {
    return query.isSuccess && !query.isPlaceholderData ? (
      <EmptyState
        isCompact
        icon="map-pin"
        message={t(rules.hasVenues ? 'places.venue.noMatch' : 'places.noMatch')}
      />
    ) : (
      <QueryFallback isCompact query={query} />
    );
  }

  const isPin =
    rules.isExact &&
    !query.isPlaceholderData &&
    parseCoordinates(searchText).point;
  const getSubtitle = ({ venue, address, zipCode, lat, lng }: Place) => {
    if (venue) {
      return (
        address ?? t(venue.isOwn ? 'places.venue.own' : 'places.venue.public')
      );
    }
    return isPin
      ? t('places.pin', { lat: lat.toFixed(5), lng: lng.toFixed(5) })
      : zipCode;
  };

  return (
    <View>
      {places.map(place => (
        <ListRow
          key={place.venue?.id ?? place.zipCode ?? place.name}
          icon={place.venue ? 'bats' : 'map-pin'}
          title={place.name}
          subtitle={getSubtitle(place)}
          hasChevron={false}
          onPress={() => onSelect(place)}
          trailing={
            place.venue?.isOwn && (
              <RemoveVenueButton venueId={place.venue.id} name={place.name} />
            )
          }
        />
      ))}
    </View>
  );
}

function RemoveVenueButton({
  venueId,
  name,
}: {
  venueId: string;
  name: string;
}): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const deleteVenue = useDeleteVenue();

  const onPress = async () => {
    const isConfirmed = await confirm({
      title: t('places.venue.removeTitle'),
      message: t('places.venue.removeMessage', { name }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteVenue.mutate(venueId);
    }
  };

  return (
    <IconButton
      icon="trash-2"
      color="muted"
      label={t('places.venue.remove', { name })}
      isDisabled={deleteVenue.isPending}
      onPress={onPress}
    />
  );
}

export default PlaceResultList;
