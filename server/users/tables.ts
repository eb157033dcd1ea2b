import type { Generated } from 'kysely';

import type {
  ClassLevel,
  DistanceUnit,
  EventType,
  NotificationTopic,
  PersonalColor,
  Position,
  Role,
  Sport,
} from '@contract/enums';

export interface UsersTable {
  id: Generated<string>;
  /** Null for a profile that a parent runs. */
  accountId: string | null;
  /** The parent profile that runs this one. */
  managerId: string | null;
  displayName: string;
  role: Role;
  sports: Sport[];
  birthYear: number | null;
  classLevel: ClassLevel | null;
  color: PersonalColor;
  avatarKey: string | null;
  /** Exact home, for the owner's own alerts and searches only. */
  homeLat: number;
  homeLng: number;
  homeTimeZone: string;
  /** Nearest town and its center: the only location that others see or filter on. */
  homePlace: string;
  townLat: number;
  townLng: number;
  distanceUnit: DistanceUnit;
  alertRadiusKm: number;
  alertTypes: EventType[];
  alertAgeMin: number | null;
  alertAgeMax: number | null;
  alertClass: ClassLevel | null;
  mutedTopics: Generated<NotificationTopic[]>;
  mailUrgent: Generated<boolean>;
  mailNearby: Generated<boolean>;
  positions: Generated<Position[]>;
  openToSub: Generated<boolean>;
  suspendedAt: Date | null;
  createdAt: Date;
}

export interface UsersTables {
  users: UsersTable;
  follows: { followerId: string; followeeId: string; createdAt: Date };
}
