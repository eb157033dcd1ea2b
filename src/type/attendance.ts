import type { EventScope } from '@contract/eventRequests';
import type { Participant } from '@contract/events';

export type AttendanceAction = 'join' | 'waitlist' | 'leave';

export interface AttendanceChange {
  action: AttendanceAction;
  scope: EventScope;
  participants: Participant[];
}
