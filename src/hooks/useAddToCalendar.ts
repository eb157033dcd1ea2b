import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { fetchEventCalendarFile } from '@/api/events';
import { useDevice } from '@/hooks/useDevice';
import { getErrorMessage } from '@/utils/requestError';
import { showToast } from '@/utils/toast';
import { formatVenue } from '@contract/eventRules';
import type { SportEvent } from '@contract/events';

/** Saves to the device's calendar, or shares an .ics file when there is no access to it. */
export function useAddToCalendar(
  event: SportEvent,
): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { calendar, sharing } = useDevice();

  return useMutation({
    async mutationFn() {
      const result = await calendar.saveEntry({
        eventId: event.id,
        title: event.title,
        startAt: event.startAt,
        endAt: event.endAt,
        timeZone: event.timeZone,
        location: formatVenue(event),
        notes: event.description,
      });
      if (result === 'saved') {
        showToast(t('events.detail.addedToCalendar'));
        return;
      }
      await sharing.shareTextFile({
        name: 'full-nine-event.ics',
        contentType: 'text/calendar',
        text: await fetchEventCalendarFile(event.id),
      });
    },
    onError: error => showToast(getErrorMessage(error), 'error'),
  });
}
