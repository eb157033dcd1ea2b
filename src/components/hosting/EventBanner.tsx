import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Note from '@/components/Note';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { colors, radii, spacing } from '@/style/theme';
import { formatVenueTime } from '@/utils/dates';
import type { SportEvent } from '@contract/events';
import { joinDetails } from '@contract/formatting';
import { formatPosition } from '@contract/positions';

interface EventBannerProps {
  event: SportEvent;
  note?: { headline: string; text: string };
}

/** Names the event that a host's page is about, beside one figure on a sticky note. */
function EventBanner({ event, note }: EventBannerProps): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.banner, !isTextLarge && styles.row]}>
      <View style={!isTextLarge && styles.text}>
        <AppText variant="overline" color="deepGreen">
          {joinDetails([
            t(`labels.eventType.${event.type}`),
            event.classLevel !== 'Open' &&
              t(`labels.classLevel.${event.classLevel}`),
            event.position && formatPosition(event.position, t),
          ])}
        </AppText>
        <AppText variant="heading" numberOfLines={isTextLarge ? 3 : 2}>
          {event.title}
        </AppText>
        <AppText variant="small">
          {formatVenueTime(event.startLocal, event.zoneLabel)}
        </AppText>
      </View>
      {note && (
        <Note
          {...note}
          isCompact
          style={isTextLarge ? styles.stackedNote : styles.note}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.welcome,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  note: { maxWidth: '45%' },
  stackedNote: { alignSelf: 'flex-end' },
});

export default EventBanner;
