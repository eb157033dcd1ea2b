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
const NOTCH_OFFSET = -NOTCH_SIZE / 2;
const NOTE_WIDTH = 72;
const MAX_FONT_SCALE = 1.3;

interface EventCardStubProps {
  event: SportEvent;
  status: EventStatus;
  isUrgent: boolean;
  notchColor: ColorName;
  /** Spans the ticket's width, instead of standing at its right. */
  isBelowBody: boolean;
}

/** The tear-off part of a ticket: a stamp, or the number of spots left. */
function EventCardStub({
  event,
  status,
  isUrgent,
  notchColor,
  isBelowBody,
}: EventCardStubProps): ReactElement {
  const stampKind = getStampKind(event, status);
  const isTinted = stampKind === null && !isUrgent;
  const layout = isBelowBody ? bottomStyles : rightStyles;
  const notchStyle = [styles.notch, { backgroundColor: colors[notchColor] }];

  return (
    <View style={[styles.stub, layout.stub, isTinted && styles.tinted]}>
      <View style={layout.perforation}>
        <Svg width="100%" height="100%">
          <Line
            x1={1}
            y1={1}
            x2={isBelowBody ? '100%' : 1}
            y2={isBelowBody ? 1 : '100%'}
            stroke={isTinted ? colors.grass : colors.rule}
            strokeWidth={1.5}
            strokeDasharray="4 4"
          />
        </Svg>
      </View>
      <View style={[notchStyle, styles.firstNotch]} />
      <View style={[notchStyle, layout.lastNotch]} />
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
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
  },
  tinted: { backgroundColor: colors.tint },
  notch: {
    position: 'absolute',
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.pill,
  },
  firstNotch: { top: NOTCH_OFFSET, left: NOTCH_OFFSET },
  note: { maxWidth: '100%', paddingHorizontal: spacing.xs },
});

const rightStyles = StyleSheet.create({
  stub: { width: 98 },
  perforation: { position: 'absolute', top: 0, bottom: 0, left: -1, width: 2 },
  lastNotch: { bottom: NOTCH_OFFSET, left: NOTCH_OFFSET },
});

const bottomStyles = StyleSheet.create({
  stub: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.md },
  perforation: { position: 'absolute', left: 0, right: 0, top: -1, height: 2 },
  lastNotch: { top: NOTCH_OFFSET, right: NOTCH_OFFSET },
});

export default EventCardStub;
