import { stringify } from 'csv-stringify/sync';

import type { Language } from '@contract/enums';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import { getPlayerAge } from '../events/participants';
import { requireHostedEvent } from '../events/permissions';
import { getTranslator } from '../i18n';
import { describeLocalTime } from '../places/timeZones';
import { selectAttendees } from './attendees';

/** Returns the attendees as CSV, by tryout number, with join times at the venue. */
export async function exportRoster(
  context: Context,
  actor: Actor,
  eventId: string,
  language: Language,
): Promise<string> {
  const event = await requireHostedEvent(context.db, actor, eventId);
  const attendees = await selectAttendees(context, actor, event, 'joined')
    .orderBy('attendances.tryoutNumber')
    .execute();
  const t = getTranslator(language);
  const header = [
    t('hosting.roster.number'),
    t('hosting.roster.name'),
    t('hosting.roster.age'),
    t('hosting.roster.positions'),
    t('hosting.roster.guardian'),
    t('hosting.roster.checkedIn'),
    t('hosting.roster.joined'),
  ];
  const records = attendees.map(attendee => [
    attendee.tryoutNumber,
    attendee.displayName,
    getPlayerAge(attendee, context.clock.now()),
    attendee.positions
      .map(position => t(`labels.position.${position}`))
      .join(', '),
    attendee.guardian?.displayName,
    attendee.isCheckedIn ? t('hosting.roster.yes') : t('hosting.roster.no'),
    describeLocalTime(attendee.requestedAt, event.timeZone).local.replace(
      'T',
      ' ',
    ),
  ]);
  // Excel needs the byte-order mark to read UTF-8, and runs a name that starts like a formula.
  return stringify([header, ...records], {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;]/,
  });
}
