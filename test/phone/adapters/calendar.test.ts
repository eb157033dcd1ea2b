import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import { requestMultiple } from 'react-native-permissions';

import { calendar } from '@/native/calendar';

const ENTRY = {
  eventId: 'event-1',
  title: 'Summer tryout',
  startAt: '2027-07-10T09:00:00-04:00',
  endAt: '2027-07-10T15:00:00Z',
  timeZone: 'America/New_York',
  location: 'Field 3, Lot B',
  notes: 'Bring cleats.',
};
const READ_ONLY_CALENDAR = { id: '1', allowsModifications: false };

let entriesById: Map<string, object>;

beforeEach(() => {
  entriesById = new Map();
  CalendarEvents.findCalendars.mockResolvedValue([
    READ_ONLY_CALENDAR,
    { id: '2', allowsModifications: true },
    { id: '3', allowsModifications: true, isPrimary: true },
  ]);
  CalendarEvents.fetchAllEvents.mockImplementation(async () => [
    ...entriesById.values(),
  ]);
  CalendarEvents.saveEvent.mockImplementation(async (title, details) => {
    const id = details.id ?? String(entriesById.size);
    entriesById.set(id, {
      ...details,
      id,
      title,
      calendar: { allowsModifications: true },
    });
    return id;
  });
});

test('saves UTC times with milliseconds and the venue time zone', async () => {
  expect(await calendar.saveEntry(ENTRY)).toBe('saved');
  expect([...entriesById.values()]).toMatchObject([
    {
      startDate: '2027-07-10T13:00:00.000Z',
      endDate: '2027-07-10T15:00:00.000Z',
      timeZone: 'America/New_York',
    },
  ]);
});

test('saves to the default calendar', async () => {
  await calendar.saveEntry(ENTRY);
  expect(CalendarEvents.saveEvent.mock.lastCall[1].calendarId).toBe(
    Platform.select({ ios: undefined, android: '3' }),
  );
});

test('adding an event again updates its one entry', async () => {
  await calendar.saveEntry(ENTRY);
  await calendar.saveEntry({ ...ENTRY, location: 'Field 4' });
  expect([...entriesById.values()]).toMatchObject([{ location: 'Field 4' }]);
});

test('another event with the same title gets its own entry', async () => {
  await calendar.saveEntry(ENTRY);
  await calendar.saveEntry({ ...ENTRY, eventId: 'event-2' });
  expect(entriesById.size).toBe(2);
});

test('saves nothing without permission', async () => {
  requestMultiple.mockImplementationOnce(async ([name]) => ({
    [name]: 'blocked',
  }));
  expect(await calendar.saveEntry(ENTRY)).toBe('noAccess');
  expect(entriesById.size).toBe(0);
});

test('reports no access when every calendar is read-only', async () => {
  CalendarEvents.findCalendars.mockResolvedValue([READ_ONLY_CALENDAR]);
  expect(await calendar.saveEntry(ENTRY)).toBe('noAccess');
});
