import dayjs from 'dayjs';
import { Platform } from 'react-native';
import type CalendarEvents from 'react-native-calendar-events';
import {
  PERMISSIONS,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';

import type { DeviceCalendar } from '@/type/device';

const CALENDAR_PERMISSIONS: Permission[] =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.CALENDARS]
    : [PERMISSIONS.ANDROID.READ_CALENDAR, PERMISSIONS.ANDROID.WRITE_CALENDAR];

/** Loading the library opens the iOS event store, which can list no calendars if it predates the permission. */
function loadCalendarEvents(): typeof CalendarEvents {
  return require('react-native-calendar-events').default;
}

/** The library's own request uses a call that iOS 17 deprecated. */
async function requestCalendarAccess(): Promise<boolean> {
  const statuses = await requestMultiple(CALENDAR_PERMISSIONS);
  return CALENDAR_PERMISSIONS.every(name => statuses[name] === 'granted');
}

async function findWritableCalendarId(): Promise<string | undefined> {
  const calendars = await loadCalendarEvents().findCalendars();
  const writable = calendars.filter(item => item.allowsModifications);
  return (writable.find(item => item.isPrimary) ?? writable[0])?.id;
}

/** Searching for the link, instead of storing an id, also finds an entry that another device added. */
async function findEntryId(eventLink: string): Promise<string | undefined> {
  const entries = await loadCalendarEvents().fetchAllEvents(
    dayjs().subtract(1, 'month').toISOString(),
    // An event starts at most one year ahead.
    dayjs().add(13, 'month').toISOString(),
  );
  return entries.find(
    entry =>
      entry.calendar?.allowsModifications &&
      (entry.notes ?? entry.description)?.includes(eventLink),
  )?.id;
}

export const calendar: DeviceCalendar = {
  async saveEntry(entry) {
    if (!(await requestCalendarAccess())) {
      return 'noAccess';
    }
    const calendarId = await findWritableCalendarId();
    if (!calendarId) {
      return 'noAccess';
    }
    const eventLink = `fullnine://events/${entry.eventId}`;
    const notes = `${entry.notes}\n\n${eventLink}`.trim();
    const id = await findEntryId(eventLink);
    await loadCalendarEvents().saveEvent(entry.title, {
      ...(id && { id }),
      // Android parses only UTC with milliseconds.
      startDate: dayjs(entry.startAt).toISOString(),
      endDate: dayjs(entry.endAt).toISOString(),
      timeZone: entry.timeZone,
      location: entry.location,
      // iOS has a default calendar. On Android the library would use the calendar with id 1.
      ...(Platform.OS === 'ios'
        ? { notes }
        : { description: notes, calendarId }),
    });
    return 'saved';
  },
};
