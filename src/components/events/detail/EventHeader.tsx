import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import BackButton from '@/components/BackButton';
import Icon from '@/components/Icon';
import ReportButton from '@/components/safety/ReportButton';
import {
  colors,
  radii,
  sizes,
  spacing,
  LIMITED_FONT_SCALE,
} from '@/style/theme';
import { EVENT_TYPE_ICONS } from '@/utils/options';
import type { SportEvent } from '@contract/events';
import { joinDetails } from '@contract/formatting';

const STATUS_COLORS = {
  open: 'deepGreen',
  full: 'red',
  cancelled: 'red',
  past: 'muted',
} as const;

/** The back button, the event's type and status, and the report button. */
function EventHeader({ event }: { event: SportEvent }): ReactElement {
  const { t } = useTranslation();
  const color = STATUS_COLORS[event.status];

  return (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.pill}>
        <Icon name={EVENT_TYPE_ICONS[event.type]} size={14} color={color} />
        <AppText
          variant="overline"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          color={color}
          style={styles.pillText}>
          {joinDetails([
            t(`labels.eventType.${event.type}`),
            t(`events.status.${event.status}`),
          ])}
        </AppText>
      </View>
      {!event.isHost && (
        <View style={styles.report}>
          <ReportButton targetKind="event" targetId={event.id} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
  },
  report: { marginRight: -spacing.sm },
  pill: {
    marginLeft: 'auto',
    marginVertical: spacing.xs,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  pillText: { flexShrink: 1 },
});

export default EventHeader;
