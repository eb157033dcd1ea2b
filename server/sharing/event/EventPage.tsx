import type { ReactElement } from 'react';

import { getEventStatus, getSpotsLeft, isFrozen } from '@contract/eventRules';
import { joinDetails } from '@contract/formatting';
import type { ServerConfig } from '../../config';
import { usePage } from '../../pages/pageContext';
import PageLayout from '../../pages/PageLayout';
import EventFacts, { type EventViewProps } from './EventFacts';
import { summarizeEvent } from './eventSummary';
import { PREVIEW_SIZE } from './previewImage';
import type { PublicEvent } from './publicEvent';

const DEFAULT_APP_LINK_PREFIX = 'fullnine://';

interface EventPageProps extends EventViewProps {
  config: Pick<ServerConfig, 'appLinkPrefix' | 'appStoreUrl' | 'playStoreUrl'>;
}

function EventHead({ event }: { event: PublicEvent }): ReactElement {
  const { t, language, publicUrl } = usePage();
  const { kind, title, start, place } = summarizeEvent(event, language);
  // Chat apps cache an image by its URL, so an edit must change it.
  const imageUrl = `${event.url}/preview.png?lang=${language}&revision=${event.revision}`;
  return (
    <>
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content={t('pages.appName')} />
      <meta property="og:url" content={event.url} />
      <meta property="og:title" content={title} />
      <meta
        property="og:description"
        content={joinDetails([kind, start, place])}
      />
      <meta property="og:image" content={imageUrl} />
      <meta property="og:image:width" content={`${PREVIEW_SIZE.width}`} />
      <meta property="og:image:height" content={`${PREVIEW_SIZE.height}`} />
      <meta name="twitter:card" content="summary_large_image" />
      <link rel="stylesheet" href={`${publicUrl}/assets/event.css`} />
    </>
  );
}

function StatusNote({ event, now }: EventViewProps): ReactElement | null {
  const { t } = usePage();
  const status = getEventStatus(event, now);
  const spotsLeft = getSpotsLeft(event);
  if (status !== 'open') {
    return <p className="note">{t(`sharing.event.status.${status}`)}</p>;
  }
  if (spotsLeft === null) {
    return null;
  }
  return (
    <p className="note">{t('sharing.event.spotsLeft', { count: spotsLeft })}</p>
  );
}

export default function EventPage({
  event,
  now,
  config,
}: EventPageProps): ReactElement {
  const { t, language } = usePage();
  const {
    appLinkPrefix = DEFAULT_APP_LINK_PREFIX,
    appStoreUrl,
    playStoreUrl,
  } = config;
  const { kind, title, start } = summarizeEvent(event, language);
  const status = getEventStatus(event, now);
  const hero = (
    <>
      <p className="badge" data-status={status}>
        {kind}
      </p>
      <h1>{title}</h1>
      <p className="start-time">{start}</p>
    </>
  );
  return (
    <PageLayout title={title} head={<EventHead event={event} />} hero={hero}>
      <StatusNote event={event} now={now} />
      <EventFacts event={event} now={now} />
      <div className="actions">
        <a className="button" href={`${appLinkPrefix}events/${event.id}`}>
          {t('sharing.event.openApp')}
        </a>
        {!isFrozen(status) && (
          <a className="button secondary" href={`${event.url}/calendar.ics`}>
            {t('sharing.event.addToCalendar')}
          </a>
        )}
      </div>
      <p className="muted">{t('sharing.event.getApp')}</p>
      <div className="stores">
        {appStoreUrl && <a href={appStoreUrl}>App Store</a>}
        {playStoreUrl && <a href={playStoreUrl}>Google Play</a>}
      </div>
    </PageLayout>
  );
}
