import type { Generated } from 'kysely';

import type { EventType } from '@contract/enums';

export interface EventsTable {
  id: Generated<string>;
  hostId: string;
  type: EventType;
  title: string;
  startAt: Date;
  endAt: Date;
  timeZone: string;
  placeName: string;
  lat: number;
  lng: number;
  capacity: number | null;
  attendeeCount: Generated<number>;
  cancelledAt: Date | null;
  createdAt: Date;
}

export interface AttendancesTable {
  eventId: string;
  userId: string;
  status: 'joined' | 'waitlisted' | 'pending' | 'left' | 'removed';
  /** When the user last asked to attend. A promotion or approval leaves it unchanged. */
  requestedAt: Date;
}

export interface EventsTables {
  events: EventsTable;
  attendances: AttendancesTable;
}
