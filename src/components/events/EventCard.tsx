import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/assets/svg';
import AppText from '@/components/AppText';
import EventCardStub from '@/components/events/EventCardStub';
import FamilyTags from '@/components/events/FamilyTags';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useOwnUser } from '@/hooks/users';
import { type ColorName, colors, radii, spacing } from '@/style/theme';
import { formatVenueTime } from '@/utils/dates';
import { getUrgencyLabel } from '@/utils/eventLabels';
import { EVENT_TYPE_ICONS } from '@/utils/options';
import { getCurrentStatus, isFrozen } from '@contract/eventRules';
import type { SportEvent } from '@contract/events';
import { formatDistance, joinDetails } from '@contract/formatting';

const CARD_COLORS_BY_PAGE_COLOR = { white: colors.card, field: colors.white };

interface EventCardProps {
  event: SportEvent;
  /** The color behind the card, which shows through its notches. */
  pageColor?: keyof typeof CARD_COLORS_BY_PAGE_COLOR;
  hasOverlap?: boolean;
}

/** An event as a ticket that opens its detail page. */
function EventCard({
  event,
  pageColor = 'white',
  hasOverlap = false,
}: EventCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: user } = useOwnUser();
  const isTextLarge = useIsTextLarge();
  const status = getCurrentStatus(event, new Date());
  const urgencyLabel = getUrgencyLabel(event, status);
  const isGreyed = isFrozen(status);
  const accentColor = urgencyLabel ? 'red' : 'deepGreen';
  const typeColor = isGreyed ? 'muted' : accentColor;
  const textColor = isGreyed ? 'muted' : 'ink';
  const hasOtherFamilyMember = event.familyAttendances.some(
    ({ userId }) => userId !== user?.id,
  );

  return (
    <Touchable
      testID="event-card"
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={[
        styles.card,
        !isTextLarge && styles.row,
        { backgroundColor: CARD_COLORS_BY_PAGE_COLOR[pageColor] },
        urgencyLabel !== null && styles.urgent,
        isGreyed && styles.greyed,
      ]}>
      <View style={[styles.body, !isTextLarge && styles.rowBody]}>
        <View style={styles.line}>
          <Icon
            name={EVENT_TYPE_ICONS[event.type]}
            size={14}
            color={typeColor}
          />
          <AppText variant="overline" color={typeColor} style={styles.lineText}>
            {joinDetails([
              t(`labels.eventType.${event.type}`),
              urgencyLabel,
              event.isHost && status === 'open' && t('events.status.open'),
            ])}
          </AppText>
        </View>
        <AppText variant="bodyStrong" color={textColor} numberOfLines={3}>
          {event.title}
        </AppText>
        <AppText variant="small" color={textColor}>
          {formatVenueTime(event.startLocal, event.zoneLabel)}
        </AppText>
        <CaptionLine
          icon="map-pin"
          text={joinDetails([
            user && formatDistance(event.distanceKm, user.distanceUnit),
            event.placeName.split(',')[0],
            event.classLevel !== 'Open' &&
              t(`labels.classLevel.${event.classLevel}`),
          ])}
        />
        {event.series && (
          <CaptionLine
            icon="repeat"
            text={t('events.card.seriesWeek', {
              week: event.series.index + 1,
              total: event.series.dateCount,
            })}
          />
        )}
        {hasOverlap && (
          <CaptionLine
            icon="triangle-alert"
            color="red"
            text={t('events.card.overlap')}
          />
        )}
        {hasOtherFamilyMember && (
          <FamilyTags attendances={event.familyAttendances} />
        )}
      </View>
      <EventCardStub
        event={event}
        status={status}
        isUrgent={urgencyLabel !== null}
        notchColor={pageColor}
        isBelowBody={isTextLarge}
      />
    </Touchable>
  );
}

function CaptionLine({
  icon,
  text,
  color = 'muted',
}: {
  icon: IconName;
  text: string;
  color?: ColorName;
}): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={12} color={color} />
      <AppText
        variant="caption"
        color={color}
        numberOfLines={2}
        style={styles.lineText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 98,
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  row: { flexDirection: 'row' },
  urgent: { backgroundColor: colors.urgent },
  greyed: { backgroundColor: colors.cancelled },
  body: {
    justifyContent: 'center',
    gap: 1,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: 10,
  },
  rowBody: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  lineText: { flex: 1 },
});

export default memo(EventCard);
