import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Chip from '@/components/Chip';
import ChipRow from '@/components/ChipRow';
import AgeFilterChip from '@/components/events/AgeFilterChip';
import FilterSheet from '@/components/events/FilterSheet';
import FilterChip from '@/components/FilterChip';
import FontScaleLimit from '@/components/FontScaleLimit';
import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import PlacePicker from '@/components/places/PlacePicker';
import Touchable from '@/components/Touchable';
import { useEventFilterFields } from '@/hooks/useEventFilterFields';
import { useOwnUser } from '@/hooks/users';
import {
  countCriteria,
  updateEventFilters,
  useEventFilters,
} from '@/stores/eventFilters';
import { sizes, spacing } from '@/style/theme';

function FilterBar(): ReactElement {
  const { t } = useTranslation();
  const filters = useEventFilters();
  const fields = useEventFilterFields();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const criteriaCount = countCriteria(filters);

  return (
    <FontScaleLimit>
      <View style={styles.placeRow}>
        <PlaceButton />
        {filters.isFollowing ? (
          <AppText variant="small" color="muted">
            {t('events.filters.anyDistance')}
          </AppText>
        ) : (
          <FilterChip {...fields.radiusKm} />
        )}
      </View>
      <ChipRow isScrollable>
        <IconButton
          icon="sliders-horizontal"
          label={
            criteriaCount > 0
              ? t('events.filters.titleWithCount', { total: criteriaCount })
              : t('events.filters.title')
          }
          badgeCount={criteriaCount}
          onPress={() => setIsSheetOpen(true)}
          style={styles.sheetButton}
        />
        <Chip
          label={t('events.filters.following')}
          isSelected={filters.isFollowing}
          onPress={() =>
            updateEventFilters({ isFollowing: !filters.isFollowing })
          }
        />
        <FilterChip {...fields.sport} />
        <FilterChip {...fields.type} />
        <AgeFilterChip />
        <FilterChip {...fields.classLevel} />
        <FilterChip {...fields.level} />
        {filters.sport !== 'baseball' && <FilterChip {...fields.pitchStyle} />}
        <FilterChip {...fields.position} />
      </ChipRow>
      <FilterSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </FontScaleLimit>
  );
}

function PlaceButton(): ReactElement {
  const { t } = useTranslation();
  const place = useEventFilters(filters => filters.place);
  const homePlace = useOwnUser().data?.homePlace;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const placeName = place?.name ?? homePlace;

  return (
    <>
      <Touchable
        onPress={() => setIsPickerOpen(true)}
        style={styles.placeButton}>
        <Icon name="map-pin" size={18} color="deepGreen" />
        <AppText
          variant="bodyStrong"
          color="deepGreen"
          numberOfLines={1}
          style={styles.placeName}>
          {placeName
            ? t('events.filters.near', { place: placeName })
            : t('events.filters.nearHome')}
        </AppText>
        <Icon name="chevron-down" size={16} color="deepGreen" />
      </Touchable>
      <PlacePicker
        isOpen={isPickerOpen}
        title={t('events.filters.place')}
        purpose="search"
        onSelect={selectedPlace => updateEventFilters({ place: selectedPlace })}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  placeRow: {
    flexWrap: 'wrap',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  placeButton: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  placeName: { flexShrink: 1 },
  sheetButton: { marginLeft: -spacing.md, marginRight: -spacing.xs },
});

export default memo(FilterBar);
