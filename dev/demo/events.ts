import moment from 'moment-timezone';

import type { ClassLevel } from '@contract/enums';
import type { EventInput } from '@contract/eventRequests';
import { getClassAgeRange } from '@contract/eventRules';
import { createEvent } from '../../server/events/createEvent';
import { joinWaitlist } from '../../server/events/joinEvent';
import { createAnnouncement } from '../../server/hosting/announcements';
import { inviteUser } from '../../server/hosting/invite';
import type { Demo, DemoUserKey } from './demoUser';

const TIME_ZONE = 'America/Chicago';
const TUESDAY = 2;

// prettier-ignore
const VENUES = {
  bacchus: { placeName: 'Bacchus Park, Field 4, Frisco, TX', lat: 33.1536, lng: -96.7739 },
  carpenter: { placeName: 'Carpenter Park, Plano, TX', lat: 33.0668, lng: -96.7712 },
  heritage: { placeName: 'Heritage Yards, Plano, TX', lat: 33.0875, lng: -96.7856 },
  legacy: { placeName: 'Legacy Cages, Plano, TX', lat: 33.0562, lng: -96.7231 },
  warren: { placeName: 'Warren Park, Frisco, TX', lat: 33.1731, lng: -96.8152 },
  spirit: { placeName: 'Spirit Park, Allen, TX', lat: 33.1352, lng: -96.6689 },
  breckinridge: { placeName: 'Breckinridge Park, Richardson, TX', lat: 32.9975, lng: -96.6283 },
};

interface DemoEvent {
  host: DemoUserKey;
  /** Days from today. */
  day: number;
  /** Moves the date forward to this ISO weekday. */
  weekday?: number;
  hours: [start: string, end: string];
  venue: keyof typeof VENUES;
  fields: Pick<EventInput, 'type' | 'title'> &
    Partial<EventInput> & { classLevel: ClassLevel };
  /** Those beyond the capacity end up on the waitlist. */
  attendees?: DemoUserKey[];
  invitees?: DemoUserKey[];
  announcement?: string;
  isCancelled?: boolean;
}

// prettier-ignore
const DEMO_EVENTS: DemoEvent[] = [
  { host: 'margo', day: -20, hours: ['09:00', '14:00'], venue: 'warren', attendees: ['maya', 'avery', 'tessa'],
    fields: { type: 'camp', title: 'College prospect camp', classLevel: 'High School', capacity: 40, feeNote: '$85' } },
  { host: 'dana', day: -8, hours: ['18:00', '20:00'], venue: 'bacchus', attendees: ['thunder'],
    fields: { type: 'scrimmage', title: 'Lady Hawks friendly', classLevel: '16U', capacity: 1 } },
  { host: 'heat', day: 0, hours: ['18:30', '21:00'], venue: 'carpenter', invitees: ['jordan'],
    fields: { type: 'sub_needed', title: 'Frisco Heat need a shortstop', classLevel: '16U', position: 'shortstop', capacity: 1, level: 'A', pitchStyle: 'fastpitch', description: 'Our shortstop rolled an ankle. One league game, and we have a jersey for you.' } },
  { host: 'avery', day: 0, hours: ['16:00', '22:00'], venue: 'legacy',
    fields: { type: 'sub_available', title: 'Free to sub this evening', classLevel: '16U', position: 'shortstop', pitchStyle: 'fastpitch' } },
  { host: 'dana', day: 1, hours: ['09:00', '11:30'], venue: 'bacchus', attendees: ['jordan', 'avery', 'marisol', 'mara', 'tessa'], invitees: ['maya'],
    announcement: 'Check-in opens at 8:30 by the first-base dugout. Park in the north lot.',
    fields: { type: 'tryout', title: 'Lady Hawks tryout', classLevel: '16U', ageMin: 14, ageMax: 16, capacity: 24, level: 'A', pitchStyle: 'fastpitch', feeNote: '$25 at the gate', description: 'We’re adding two middle infielders and a pitcher. Expect timed sprints, defense and live at-bats. Bring cleats, a glove and water.' } },
  { host: 'luis', day: 1, hours: ['13:00', '14:00'], venue: 'legacy', attendees: ['jordan', 'marisol', 'tessa', 'mara'],
    fields: { type: 'class', title: 'Slap hitting with Coach Luis', classLevel: '16U', capacity: 3, feeNote: '$40', description: 'Footwork, the soft slap and reading the defense. Small group.' } },
  { host: 'thunder', day: 1, hours: ['16:00', '18:00'], venue: 'heritage', attendees: ['maya', 'avery', 'elena'], announcement: 'Wear the navy jerseys. Warm-ups start at 3:15.',
    fields: { type: 'scrimmage', title: 'Thunder vs. Allen Storm', classLevel: '16U', description: 'Seven innings with free substitution.' } },
  { host: 'margo', day: 1, hours: ['19:00', '21:00'], venue: 'warren', attendees: ['tessa', 'mara'],
    fields: { type: 'camp', title: 'Infield camp under the lights', classLevel: '18U', ageMin: 15, capacity: 14, feeNote: '$35' } },
  { host: 'marcus', day: 2, hours: ['10:00', '12:00'], venue: 'spirit', attendees: ['maya', 'jordan'], isCancelled: true,
    fields: { type: 'camp', title: 'Speed and baserunning camp', classLevel: 'High School', capacity: 20 } },
  { host: 'elena', day: 2, hours: ['13:00', '17:00'], venue: 'spirit',
    fields: { type: 'sub_needed', title: 'Storm 12U need a catcher', classLevel: '12U', position: 'catcher', capacity: 1, description: 'Two pool games. Bring your own gear and we’ll have a jersey for you.' } },
  { host: 'marcus', day: 3, weekday: TUESDAY, hours: ['19:30', '21:00'], venue: 'heritage', attendees: ['ray'],
    fields: { type: 'sub_needed', title: 'Coed slowpitch needs two outfielders', classLevel: 'Adult', position: 'outfield', capacity: 2, level: 'Rec', pitchStyle: 'slowpitch' } },
  { host: 'ray', day: 3, weekday: TUESDAY, hours: ['18:00', '22:00'], venue: 'breckinridge', attendees: ['marcus'],
    fields: { type: 'sub_available', title: 'Outfielder, free on Tuesdays', classLevel: 'Adult', position: 'outfield', pitchStyle: 'slowpitch', repeatWeeks: 10 } },
  { host: 'luis', day: 5, hours: ['18:00', '19:00'], venue: 'legacy', attendees: ['maya', 'avery', 'marisol', 'jordan', 'mara'],
    fields: { type: 'class', title: 'Hitting lab with Coach Luis', classLevel: '16U', capacity: 8, repeatWeeks: 12, feeNote: '$30 a week', description: 'Video, tee work and front toss, with exit velocity measured every week.' } },
  { host: 'marlins', day: 6, hours: ['18:00', '19:30'], venue: 'warren', attendees: ['marisol', 'mara'],
    fields: { type: 'roster_opening', title: 'Marlins are looking for a pitcher', classLevel: '16U', position: 'pitcher', capacity: 2, level: 'B', requiresApproval: true, description: 'Come throw at practice and meet the team.' } },
  { host: 'marcus', day: 8, hours: ['09:00', '12:00'], venue: 'carpenter', attendees: ['rohan'],
    fields: { type: 'camp', sport: 'baseball', title: 'Little sluggers skills camp', classLevel: '10U', ageMin: 8, ageMax: 12, capacity: 30, feeNote: '$45' } },
  { host: 'margo', day: 8, hours: ['10:00', '11:30'], venue: 'warren', attendees: ['anika'],
    fields: { type: 'class', title: 'Pitchers and catchers clinic', classLevel: '12U', capacity: 10, feeNote: '$30' } },
  { host: 'elena', day: 15, hours: ['09:00', '13:00'], venue: 'spirit', attendees: ['caleb'],
    fields: { type: 'tryout', sport: 'baseball', title: 'Allen Storm 17U showcase tryout', classLevel: '17U', capacity: 60, level: 'AAA' } },
];

/** Day 0 is tomorrow once the evening's games have started. */
function getFirstDay(now: Date): moment.Moment {
  return moment.tz(now, TIME_ZONE).add(6, 'hours').startOf('day');
}

async function seedEvent(demo: Demo, event: DemoEvent): Promise<void> {
  const { users } = demo;
  const host = users[event.host];
  const date = getFirstDay(demo.context.clock.now()).add(event.day, 'days');
  if (event.weekday) {
    date.add((event.weekday - date.isoWeekday() + 7) % 7, 'days');
  }
  const [startAt, endAt] = event.hours.map(
    time => `${date.format('YYYY-MM-DD')}T${time}`,
  );
  // A past event is published and joined with the clock set to its own morning.
  const context =
    event.day < 0
      ? { ...demo.context, clock: { now: () => date.toDate() } }
      : demo.context;

  const eventId = await createEvent(context, host.actor, {
    sport: 'softball',
    startAt,
    endAt,
    ...VENUES[event.venue],
    ...getClassAgeRange(event.fields.classLevel),
    ...event.fields,
  });
  for (const key of event.invitees ?? []) {
    await inviteUser(context, host.actor, eventId, users[key].id);
  }
  for (const key of event.attendees ?? []) {
    await joinWaitlist(context, users[key].actor, eventId, {
      scope: 'series',
    });
  }
  if (event.announcement) {
    await createAnnouncement(context, host.actor, eventId, {
      text: event.announcement,
      scope: 'date',
    });
  }
  if (event.isCancelled) {
    await host.post(`/events/${eventId}/cancel`);
  }
}

export async function seedEvents(demo: Demo): Promise<void> {
  for (const { placeName, lat, lng } of Object.values(VENUES)) {
    // The server appends the town and state to a field's name.
    const name = placeName.split(', ').slice(0, -2).join(', ');
    await demo.users.dana.post('/places/fields', {
      name,
      lat,
      lng,
      isPublic: true,
    });
  }
  for (const event of DEMO_EVENTS) {
    await seedEvent(demo, event);
  }
}
