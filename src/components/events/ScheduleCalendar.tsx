import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BallArt, DayRingArt } from '@/assets/svg';
import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import MonthCalendar, {
  CALENDAR_WIDTH_STYLE,
  type DayMark,
} from '@/components/MonthCalendar';
import { useCalendarMonth } from '@/hooks/events';
import { useFamily } from '@/hooks/family';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { selectIsActingAsChild, useSessionStore } from '@/stores/session';
import { colors, personalColors, radii, spacing } from '@/style/theme';
import { getToday } from '@/utils/dates';
import type { PersonalColor } from '@contract/enums';
import type { CalendarDay } from '@contract/events';

interface ScheduleCalendarProps {
  selectedDate: string | null;
  /** `day` is undefined for a date with no events. */
  onSelectDate: (date: string, day: CalendarDay | undefined) => void;
}

/** The month with a mark on each day that the family hosts or attends something. */
function ScheduleCalendar({
  selectedDate,
  onSelectDate,
}: ScheduleCalendarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [visibleDate, setVisibleDate] = useState(getToday);
  const query = useCalendarMonth(visibleDate);
  useRefetchOnFocus(query);
  const days = query.data?.days ?? [];
  const { data: family } = useFamily();
  const isActingAsChild = useSessionStore(selectIsActingAsChild);
  const hasFamily =
    family !== undefined && family.children.length > 0 && !isActingAsChild;

  const findDay = (date: string) => days.find(day => day.date === date);

  const getMark = (date: string): DayMark | undefined => {
    const day = findDay(date);
    if (!day) {
      return undefined;
    }
    const descriptions = [
      day.attendeeColors.length > 0 && t('events.schedule.attending'),
      day.isHosting && t('events.schedule.hosting'),
      day.hasOverlap && t('events.schedule.overlap'),
    ];
    return {
      description: descriptions.filter(Boolean).join(', '),
      decoration: <DayDecoration day={day} hasFamily={hasFamily} />,
    };
  };

  return (
    <View style={styles.card}>
      <MonthCalendar
        selectedDate={selectedDate}
        onSelectDate={date => onSelectDate(date, findDay(date))}
        onChangeMonth={setVisibleDate}
        getMark={getMark}
      />
      <View style={styles.footer}>
        <View aria-hidden style={styles.legend}>
          {hasFamily ? (
            [...family.children, family.accountHolder].map(member => (
              <LegendItem key={member.id} label={member.displayName}>
                <ColorDot color={member.color} />
              </LegendItem>
            ))
          ) : (
            <LegendItem label={t('events.schedule.attending')}>
              <BallArt width={15} height={15} />
            </LegendItem>
          )}
          <LegendItem label={t('events.schedule.hosting')}>
            <DayRingArt width={20} height={17} color={colors.deepGreen} />
          </LegendItem>
          <LegendItem label={t('common.today')}>
            <View style={styles.todaySwatch} />
          </LegendItem>
          {days.some(day => day.hasOverlap) && (
            <LegendItem label={t('events.schedule.overlap')}>
              <Icon name="triangle-alert" size={14} color="red" />
            </LegendItem>
          )}
        </View>
        <IconButton
          icon="calendar-sync"
          color="deepGreen"
          label={t('events.schedule.subscribe')}
          onPress={() => navigation.navigate('CalendarFeed')}
        />
      </View>
    </View>
  );
}

function DayDecoration({
  day,
  hasFamily,
}: {
  day: CalendarDay;
  hasFamily: boolean;
}): ReactElement {
  return (
    <>
      {day.attendeeColors.length > 0 && (
        <View style={[styles.attendance, day.hasOverlap && styles.overlap]}>
          {hasFamily ? (
            day.attendeeColors.map((color, index) => (
              <ColorDot key={index} color={color} />
            ))
          ) : (
            <BallArt width={14} height={14} />
          )}
        </View>
      )}
      {day.isHosting && (
        <View style={styles.ring}>
          <DayRingArt width={40} height={33} color={colors.deepGreen} />
        </View>
      )}
      {day.hasOverlap && (
        <View style={styles.overlapIcon}>
          <Icon name="triangle-alert" size={12} color="red" />
        </View>
      )}
    </>
  );
}

function ColorDot({ color }: { color: PersonalColor }): ReactElement {
  return (
    <View style={[styles.dot, { backgroundColor: personalColors[color] }]} />
  );
}

function LegendItem({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.legendItem}>
      <View>{children}</View>
      <AppText
        variant="caption"
        color="muted"
        numberOfLines={1}
        style={styles.legendLabel}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...CALENDAR_WIDTH_STYLE,
    paddingTop: 2,
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  attendance: {
    position: 'absolute',
    top: 0,
    width: 32,
    height: 42,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
    paddingBottom: 2,
    borderRadius: radii.row,
    backgroundColor: colors.tint,
  },
  overlap: { backgroundColor: colors.urgent },
  dot: {
    flexShrink: 1,
    width: 8,
    height: 8,
    marginVertical: 3,
    borderRadius: radii.pill,
  },
  ring: { position: 'absolute', top: -3 },
  overlapIcon: { position: 'absolute', top: -2, right: 0 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  legend: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  legendItem: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  legendLabel: { flexShrink: 1 },
  todaySwatch: {
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.grass,
  },
});

export default ScheduleCalendar;
