import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import AppText from '@/components/AppText';
import EventStamp from '@/components/events/EventStamp';
import Note from '@/components/Note';
import { type ColorName, colors, radii, spacing } from '@/style/theme';
import { getStampKind } from '@/utils/eventLabels';
import { getSpotsLeft } from '@contract/eventRules';
import type { EventStatus, SportEvent } from '@contract/events';

const NOTCH_SIZE = 14;
const NOTE_WIDTH = 72;
const MAX_FONT_SCALE = 1.3;

interface EventCardStubProps {
  event: SportEvent;
  status: EventStatus;
  isUrgent: boolean;
  notchColor: ColorName;
}

/** The right part of a ticket: a stamp, or the number of spots left. */
function EventCardStub({
  event,
  status,
  isUrgent,
  notchColor,
}: EventCardStubProps): ReactElement {
  const stampKind = getStampKind(event, status);
  const isTinted = stampKind === null && !isUrgent;
  const notchStyle = [styles.notch, { backgroundColor: colors[notchColor] }];

  return (
    <View style={[styles.stub, isTinted && styles.tinted]}>
      <View style={styles.perforation}>
        <Svg width={2} height="100%">
          <Line
            x1={1}
            y1={0}
            x2={1}
            y2="100%"
            stroke={isTinted ? colors.grass : colors.rule}
            strokeWidth={1.5}
            strokeDasharray="4 4"
          />
        </Svg>
      </View>
      <View style={[notchStyle, styles.topNotch]} />
      <View style={[notchStyle, styles.bottomNotch]} />
      {stampKind ? (
        <EventStamp kind={stampKind} />
      ) : (
        <SpotCount event={event} isUrgent={isUrgent} />
      )}
    </View>
  );
}

function SpotCount({
  event,
  isUrgent,
}: Pick<EventCardStubProps, 'event' | 'isUrgent'>): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const spotsLeft = getSpotsLeft(event);

  if (spotsLeft === null) {
    const availabilityText =
      event.attendeeCount > 0
        ? t('events.detail.responseCount', { count: event.attendeeCount })
        : t('events.card.toSub');
    return (
      <>
        <AppText variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('events.status.open')}
        </AppText>
        <AppText
          variant="caption"
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {event.type === 'sub_available'
            ? availabilityText
            : t('events.goingCount', { count: event.attendeeCount })}
        </AppText>
      </>
    );
  }
  if (isUrgent) {
    return (
      <Note
        text={t('events.card.urgentSpots', { count: spotsLeft })}
        tilt={5}
        style={[styles.note, { width: NOTE_WIDTH * fontScale }]}
      />
    );
  }
  return (
    <>
      <AppText variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {spotsLeft}
      </AppText>
      <AppText
        variant="caption"
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('events.spotsLeft', { count: spotsLeft })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  stub: {
    width: 98,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
  },
  tinted: { backgroundColor: colors.tint },
  perforation: { position: 'absolute', top: 0, bottom: 0, left: -1 },
  notch: {
    position: 'absolute',
    left: -NOTCH_SIZE / 2,
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.pill,
  },
  topNotch: { top: -NOTCH_SIZE / 2 },
  bottomNotch: { bottom: -NOTCH_SIZE / 2 },
  note: { maxWidth: '100%', paddingHorizontal: spacing.xs },
});

export default EventCardStub;
