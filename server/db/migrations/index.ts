import type { Migration } from 'kysely';

import * as accounts from './001_accounts';
import * as users from './002_users';
import * as sessions from './003_sessions';
import * as family from './004_family';
import * as places from './005_places';
import * as events from './006_events';
import * as hosting from './007_hosting';
import * as notifications from './008_notifications';
import * as resume from './009_resume';
import * as highlights from './010_highlights';
import * as chat from './011_chat';
import * as safety from './012_safety';
import * as sharing from './013_sharing';
import * as jobs from './014_jobs';

export const MIGRATIONS: Record<string, Migration> = {
  '001_accounts': accounts,
  '002_users': users,
  '003_sessions': sessions,
  '004_family': family,
  '005_places': places,
  '006_events': events,
  '007_hosting': hosting,
  '008_notifications': notifications,
  '009_resume': resume,
  '010_highlights': highlights,
  '011_chat': chat,
  '012_safety': safety,
  '013_sharing': sharing,
  '014_jobs': jobs,
};
