import type { EventScope } from '@contract/eventRequests';
import type { Participant } from '@contract/events';

export type AttendanceAction = 'join' | 'waitlist' | 'leave' | 'decline';

export interface AttendanceChange {
  action: AttendanceAction;
  scope: EventScope;
  participants: Participant[];
}
