import type { ReactElement, ReactNode } from 'react';

import { getBirthYear } from '@contract/age';
import { formatVenue } from '@contract/eventRules';
import { formatRange, joinDetails } from '@contract/formatting';
import { formatPosition } from '@contract/positions';
import { formatVenueTime } from '../../notifications/formatting';
import { usePage } from '../../pages/pageContext';
import type { PublicEvent } from './publicEvent';

interface FactProps {
  label: string;
  caption?: string;
  children: ReactNode;
}

export interface EventViewProps {
  event: PublicEvent;
  now: Date;
}

function Fact({ label, caption, children }: FactProps): ReactElement | null {
  if (!children) {
    return null;
  }
  return (
    <div>
      <dt>{label}</dt>
      <dd>{children}</dd>
      {caption && <dd className="muted">{caption}</dd>}
    </div>
  );
}

export default function EventFacts({
  event,
  now,
}: EventViewProps): ReactElement {
  const { t, language } = usePage();
  const { ageMin, ageMax, level, pitchStyle, position } = event;
  const years = formatRange(
    getBirthYear(ageMax, now),
    getBirthYear(ageMin, now),
  );
  return (
    <>
      <dl className="stats">
        <Fact
          label={t('sharing.event.ages')}
          caption={t('sharing.event.born', { years })}>
          {formatRange(ageMin, ageMax)}
        </Fact>
        <Fact label={t('sharing.event.classLevel')}>
          {t(`labels.classLevel.${event.classLevel}`)}
        </Fact>
        <Fact label={t('sharing.event.level')}>
          {joinDetails([
            level && t(`labels.level.${level}`),
            pitchStyle && t(`labels.pitchStyle.${pitchStyle}`),
          ])}
        </Fact>
        <Fact label={t('sharing.event.position')}>
          {position && formatPosition(position, t)}
        </Fact>
      </dl>
      {event.description && <p className="user-text">{event.description}</p>}
      <dl className="details">
        <Fact label={t('sharing.event.place')}>{formatVenue(event)}</Fact>
        <Fact label={t('sharing.event.ends')}>
          {formatVenueTime(event.endAt.toISOString(), event.timeZone, language)}
        </Fact>
        <Fact label={t('sharing.event.fee')}>{event.feeNote}</Fact>
        <Fact label={t('sharing.event.host')}>{event.hostName}</Fact>
      </dl>
    </>
  );
}
