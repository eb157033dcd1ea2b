import type { Generated, GeneratedAlways } from 'kysely';

import type {
  ClassLevel,
  CompetitionLevel,
  DistanceUnit,
  EventType,
  NotificationTopic,
  PersonalColor,
  PitchStyle,
  Position,
  Role,
  Sport,
} from '@contract/enums';
import type { BattingSide, ThrowingSide } from '@contract/users';

export interface UsersTable {
  id: Generated<string>;
  /** Null for a profile that a parent runs. */
  accountId: string | null;
  /** The parent profile that runs this one. */
  managerId: string | null;
  displayName: string;
  searchName: GeneratedAlways<string>;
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
  /** Grid cell of the first home, by which notifications are clustered. */
  inboxCell: GeneratedAlways<number>;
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
  bats: BattingSide | null;
  throws: ThrowingSide | null;
  level: CompetitionLevel | null;
  pitchStyle: PitchStyle | null;
  bio: Generated<string>;
  contactEmail: string | null;
  contactPhone: string | null;
  contactVisible: Generated<boolean>;
  graduationYear: number | null;
  school: string | null;
  heightInches: number | null;
  weightPounds: number | null;
  gpa: number | null;
  suspendedAt: Date | null;
  createdAt: Date;
}

export interface UsersTables {
  users: UsersTable;
  follows: {
    followerId: string;
    followeeId: string;
    createdAt: Date;
    /** Lets a search find the children among a large team's followers. */
    mayBeChild: Generated<boolean>;
  };
  notifiedFollows: { followerId: string; followeeId: string };
  /** Maintained by triggers on `follows`. A user has no row before their first follow. */
  followCounts: {
    userId: string;
    followerCount: number;
    followingCount: number;
  };
}
