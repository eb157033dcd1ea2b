import { useEffect, useState, type ReactElement } from 'react';

import { useSchedule } from '@/hooks/events';
import { useOwnResume } from '@/hooks/resume';
import { SECOND_MS } from '@contract/time';

/** Keeps these requests from competing with those of the first page. */
const START_DELAY_MS = 5 * SECOND_MS;

/** Keeps My Events and Profile cached, so that they open offline even if they were not visited. */
function OfflinePrefetch(): ReactElement | null {
  const [hasStarted, setHasStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasStarted(true), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasStarted ? <PrefetchedQueries /> : null;
}

function PrefetchedQueries(): null {
  useSchedule('attending', null);
  useSchedule('hosting', null);
  useOwnResume();
  return null;
}

export default OfflinePrefetch;
