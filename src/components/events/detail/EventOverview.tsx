import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import EventStamp from '@/components/events/EventStamp';
import Icon from '@/components/Icon';
import Note from '@/components/Note';
import Polaroid from '@/components/Polaroid';
import Touchable from '@/components/Touchable';
import { useDevice } from '@/hooks/useDevice';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useOwnUser } from '@/hooks/users';
import { colors, radii, sizes, spacing } from '@/style/theme';
import { getDestination } from '@/utils/directions';
import { formatVenueTimeRange } from '@/utils/dates';
import { getStampKind, isShortFeeNote } from '@/utils/eventLabels';
import { showToast } from '@/utils/toast';
import { getSpotsLeft } from '@contract/eventRules';
import type { SportEvent } from '@contract/events';
import { formatDistance, joinDetails } from '@contract/formatting';

const NOTE_WIDTH = 92;

/** The title, the time, and the map with its notes. It spans the edge between the colored header and the white body. */
function EventOverview({ event }: { event: SportEvent }): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.overview}>
      <View style={styles.bodyBackground} />
      <AppText role="heading" variant="title">
        {event.title}
      </AppText>
      <View style={styles.timeRow}>
        {!isTextLarge && <Icon name="calendar-days" size={18} />}
        <AppText variant="bodyStrong" style={styles.time}>
          {formatVenueTimeRange(event)}
        </AppText>
      </View>
      <View style={isTextLarge ? styles.mapColumn : styles.mapRow}>
        <View style={!isTextLarge && styles.venue}>
          <VenuePolaroid event={event} />
        </View>
        <View style={isTextLarge ? styles.noteRow : styles.noteColumn}>
          <SpotsOrStamp event={event} />
          {event.feeNote !== null && isShortFeeNote(event.feeNote) && (
            <Note text={event.feeNote} tilt={-3} style={styles.note} />
          )}
        </View>
      </View>
    </View>
  );
}

function VenuePolaroid({ event }: { event: SportEvent }): ReactElement {
  const { t } = useTranslation();
  const { PinMap, openDirections } = useDevice().maps;
  const distanceUnit = useOwnUser().data?.distanceUnit;
  const point = { lat: event.lat, lng: event.lng };
  const details = joinDetails([
    event.address,
    distanceUnit && formatDistance(event.distanceKm, distanceUnit),
  ]);
  const placeName = <AppText variant="label">{event.placeName}</AppText>;

  const onPressDirections = () =>
    openDirections(getDestination(event)).catch(() =>
      showToast(t('events.detail.noDirections'), 'error'),
    );

  // An availability post names a town, which is not a destination.
  const caption =
    event.type === 'sub_available' ? (
      <View style={styles.caption}>
        {placeName}
        <AppText variant="small" color="muted">
          {details}
        </AppText>
      </View>
    ) : (
      <Touchable role="link" onPress={onPressDirections} style={styles.caption}>
        {placeName}
        <AppText variant="small" color="muted">
          {details && `${details} · `}
          <AppText variant="label" color="deepGreen">
            {t('events.detail.directions')}
          </AppText>
        </AppText>
      </Touchable>
    );

  return (
    <Polaroid
      hasClip
      aspectRatio={1.85}
      caption={caption}
      style={styles.polaroid}>
      <PinMap
        point={point}
        label={t('events.detail.map', { place: event.placeName })}
        style={styles.map}
      />
    </Polaroid>
  );
}

function SpotsOrStamp({ event }: { event: SportEvent }): ReactElement {
  const { t } = useTranslation();
  const stampKind = getStampKind(event, event.status);
  const [initialStampKind] = useState(stampKind);
  const spotsLeft = getSpotsLeft(event);

  if (stampKind) {
    return (
      <View style={styles.stampDisc}>
        <EventStamp
          key={stampKind}
          kind={stampKind}
          size={80}
          isAnimated={stampKind !== initialStampKind}
        />
      </View>
    );
  }
  if (spotsLeft === null) {
    return (
      <Note
        text={
          event.type === 'sub_available'
            ? t('events.detail.readyToSub')
            : t('events.detail.roomForAll')
        }
        tilt={4}
        style={styles.note}
      />
    );
  }
  return (
    <Note
      headline={String(spotsLeft)}
      text={t('events.spotsLeft', { count: spotsLeft })}
      tilt={4}
      style={styles.note}
    />
  );
}

const styles = StyleSheet.create({
  overview: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
  bodyBackground: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    height: 108,
    backgroundColor: colors.white,
  },
  timeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  time: { flex: 1 },
  mapRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginTop: spacing.lg,
  },
  mapColumn: { gap: spacing.md, marginTop: spacing.lg },
  venue: { flex: 1 },
  polaroid: { gap: 2, paddingBottom: spacing.xs },
  map: { width: '100%', height: '100%' },
  caption: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
  },
  noteRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.md,
  },
  noteColumn: {
    width: NOTE_WIDTH,
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xs,
  },
  note: {
    flexShrink: 1,
    minWidth: NOTE_WIDTH,
    minHeight: 80,
    alignSelf: 'stretch',
    paddingHorizontal: 6,
  },
  stampDisc: {
    marginLeft: spacing.md,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});

export default EventOverview;
