import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '@/components/Notice';
import { describeAttendance, getOverlapWarning } from '@/utils/attendance';
import { isActiveAttendance, isFrozen } from '@contract/eventRules';
import type { EventDetail } from '@contract/events';

/** Each family member's attendance, and any overlap with their other commitments. */
function AttendanceNotices({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation();

  if (isFrozen(event.status)) {
    return (
      <Notice
        tone={event.status === 'cancelled' ? 'error' : 'info'}
        text={t(`events.detail.frozen.${event.status}`)}
      />
    );
  }
  return (
    <>
      {event.participants.map(participant => {
        const description = describeAttendance(event, participant);
        const overlapWarning = isActiveAttendance(participant.status)
          ? getOverlapWarning(participant)
          : null;
        return (
          <Fragment key={participant.userId}>
            {description !== null && (
              <Notice
                icon={participant.status === 'joined' ? 'circle-check' : 'info'}
                text={description}
              />
            )}
            {overlapWarning !== null && (
              <Notice tone="warning" text={overlapWarning} />
            )}
          </Fragment>
        );
      })}
    </>
  );
}

export default AttendanceNotices;
