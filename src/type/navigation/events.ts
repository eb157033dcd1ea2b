import type { EventType } from '@contract/enums';

export type EventParams = {
  EventDetail: { eventId: string };
  EventForm:
    { eventId?: string; duplicateOfId?: string; type?: EventType } | undefined;
};
