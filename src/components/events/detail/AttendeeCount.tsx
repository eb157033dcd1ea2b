import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import { colors, spacing } from '@/style/theme';
import type { SportEvent } from '@contract/events';
import { joinDetails } from '@contract/formatting';

const MAX_SEGMENT_COUNT = 24;

function AttendeeCount({ event }: { event: SportEvent }): ReactElement {
  const { t } = useTranslation();
  const { attendeeCount: count, capacity, waitlistCount } = event;
  const unlimitedText =
    event.type === 'sub_available'
      ? t('events.detail.responseCount', { count })
      : t('events.goingCount', { count });

  return (
    <View style={styles.row}>
      <View style={styles.count}>
        <Icon name="users-round" color="deepGreen" />
        <AppText variant="bodyStrong" style={styles.countText}>
          {joinDetails([
            capacity === null
              ? unlimitedText
              : t('events.detail.goingOfCapacity', { going: count, capacity }),
            waitlistCount > 0 &&
              t('events.detail.waiting', { waiting: waitlistCount }),
          ])}
        </AppText>
      </View>
      {capacity !== null && <CapacityMeter count={count} capacity={capacity} />}
    </View>
  );
}

function CapacityMeter({
  count,
  capacity,
}: {
  count: number;
  capacity: number;
}): ReactElement {
  const segmentCount = Math.min(capacity, MAX_SEGMENT_COUNT);
  // Rounds down so that only a full event looks full, but shows the first attendee.
  const filledCount = Math.max(
    Math.floor((count * segmentCount) / capacity),
    Math.min(count, 1),
  );

  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < filledCount && styles.filledSegment]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  count: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  countText: { flexShrink: 1 },
  meter: { width: 180, flexDirection: 'row', gap: 3 },
  segment: {
    flex: 1,
    height: 14,
    borderRadius: 3,
    backgroundColor: colors.divider,
  },
  filledSegment: { backgroundColor: colors.grass },
});

export default AttendeeCount;
