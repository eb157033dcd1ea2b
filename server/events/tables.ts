import type { Generated, GeneratedAlways, Selectable } from 'kysely';

import type {
  ClassLevel,
  CompetitionLevel,
  EventType,
  PitchStyle,
  Position,
  Sport,
} from '@contract/enums';
import type { AttendanceStatus } from '@contract/events';

/** The columns that Discover filters and sorts on. */
interface SearchColumns {
  hostId: string;
  type: EventType;
  sport: Sport;
  startAt: Date;
  endAt: Date;
  lat: number;
  lng: number;
  ageMin: number;
  ageMax: number;
  classLevel: ClassLevel;
  level: CompetitionLevel | null;
  pitchStyle: PitchStyle | null;
}

interface EventsTable extends SearchColumns {
  id: Generated<string>;
  /** The managed profile for which the host posted. Never sent to a client. */
  childId: string | null;
  title: string;
  description: Generated<string>;
  timeZone: string;
  placeName: string;
  address: string | null;
  position: string | null;
  feeNote: string | null;
  capacity: number | null;
  requiresApproval: Generated<boolean>;
  isFilled: Generated<boolean>;
  attendeeCount: Generated<number>;
  waitlistCount: Generated<number>;
  lastTryoutNumber: Generated<number>;
  seriesId: string | null;
  seriesIndex: Generated<number>;
  seriesDateCount: Generated<number>;
  isReminderPending: Generated<boolean>;
  /** Counts edits, for the SEQUENCE of a calendar entry. */
  revision: Generated<number>;
  idempotencyKeyHash: string | null;
  requestHash: string | null;
  cancelledAt: Date | null;
  createdAt: Date;
}
export type EventRow = Selectable<EventsTable>;

/** Search index of the events that have not ended. */
interface EventListingsTable extends SearchColumns {
  eventId: string;
  cell: GeneratedAlways<number>;
  /** End of the previous date of the series, until which this one is not listed. */
  listedFrom: Date | null;
  /** The first position that the event's text names. */
  position: Position | null;
}

interface AttendancesTable {
  eventId: string;
  userId: string;
  status: AttendanceStatus;
  /** Orders the waitlist. A new request takes a new number. */
  queueNumber: Generated<string>;
  tryoutNumber: number | null;
  isCheckedIn: Generated<boolean>;
  /** The poster of an availability post chose this response. */
  isAccepted: Generated<boolean>;
  /** When the user last asked to attend. A promotion or approval leaves it unchanged. */
  requestedAt: Date;
}

export interface EventsTables {
  events: EventsTable;
  eventListings: EventListingsTable;
  attendances: AttendancesTable;
}
