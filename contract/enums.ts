export const ROLES = [
  'player',
  'coach',
  'team',
  'instructor',
  'parent',
] as const;
export type Role = (typeof ROLES)[number];

export const SPORTS = ['baseball', 'softball'] as const;
export type Sport = (typeof SPORTS)[number];

export const EVENT_TYPES = [
  'tryout',
  'sub_needed',
  'sub_available',
  'camp',
  'scrimmage',
  'class',
  'roster_opening',
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const CLASS_LEVELS = [
  '6U',
  '7U',
  '8U',
  '9U',
  '10U',
  '11U',
  '12U',
  '13U',
  '14U',
  '15U',
  '16U',
  '17U',
  '18U',
  'High School',
  'College',
  'Adult',
  'Senior',
  'Open',
] as const;
export type ClassLevel = (typeof CLASS_LEVELS)[number];

export const POSITIONS = [
  'pitcher',
  'catcher',
  'first_base',
  'second_base',
  'third_base',
  'shortstop',
  'left_field',
  'center_field',
  'right_field',
  'infield',
  'outfield',
  'utility',
] as const;
export type Position = (typeof POSITIONS)[number];

export const COMPETITION_LEVELS = [
  'Rec',
  'C',
  'B',
  'A',
  'AA',
  'AAA',
  'Major',
] as const;
export type CompetitionLevel = (typeof COMPETITION_LEVELS)[number];

export const COMPETITION_LEVELS_BY_SPORT: Record<
  Sport,
  readonly CompetitionLevel[]
> = {
  baseball: ['Rec', 'A', 'AA', 'AAA', 'Major'],
  softball: ['Rec', 'C', 'B', 'A'],
};

export const PITCH_STYLES = ['fastpitch', 'slowpitch'] as const;
export type PitchStyle = (typeof PITCH_STYLES)[number];

export const PERSONAL_COLORS = [
  'blue',
  'maroon',
  'orange',
  'teal',
  'purple',
] as const;
export type PersonalColor = (typeof PERSONAL_COLORS)[number];

export const DISTANCE_UNITS = ['mi', 'km'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each topic is one toggle in Settings. */
export const NOTIFICATION_TOPICS = [
  'nearby',
  'joins',
  'followers',
  'changes',
  'invitations',
  'reminders',
  'messages',
] as const;
export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];
