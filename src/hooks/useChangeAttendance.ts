import { type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';

import { changeAttendance, fetchEvent } from '@/api/events';
import { EVENTS_KEY } from '@/hooks/events';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import type { AttendanceChange } from '@/type/attendance';
import { getCapacityError } from '@/utils/attendance';
import { RequestError } from '@/utils/requestError';
import type { EventDetail } from '@contract/events';

/** Reads the current count, since a cached one could admit only some of the participants. */
async function assertCapacity(
  eventId: string,
  participantCount: number,
): Promise<void> {
  const message = getCapacityError(await fetchEvent(eventId), participantCount);
  if (message !== null) {
    throw new RequestError(
      {
        code: 'event_full',
        message: t('events.join.nobodyJoined', { reason: message }),
      },
      null,
    );
  }
}

/** Sends one request for each participant, in order, and stops at the first refusal. */
export function useChangeAttendance(
  eventId: string,
): UseMutationResult<EventDetail[], Error, AttendanceChange> {
  const queryClient = useQueryClient();
  return useGuardedMutation({
    async mutationFn({ action, scope, participants }: AttendanceChange) {
      if (action === 'join' && participants.length > 1) {
        await assertCapacity(eventId, participants.length);
      }
      const responses: EventDetail[] = [];
      for (const { userId } of participants) {
        responses.push(await changeAttendance(eventId, action, scope, userId));
      }
      return responses;
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: EVENTS_KEY }),
    // A refusal can follow earlier successes, or mean that the cached event is outdated.
    onError: () => {
      queryClient.invalidateQueries({ queryKey: EVENTS_KEY });
    },
  });
}
