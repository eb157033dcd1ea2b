import { sql, type RawBuilder } from 'kysely';

import { getBirthYear } from '@contract/age';
import { HOSTING_LIMITS } from '@contract/hosting';
import { canViewProfile } from '../access';
import { buildDistanceKm } from '../db/distance';
import { listCoveringCellNumbers } from '../events/grid';
import type { EventRow } from '../events/tables';
import { buildRowDistanceKm } from '../places/degreeGrid';

/** Players this many years outside the event's ages still appear, ranked lower. */
const AGE_TOLERANCE_YEARS = 3;
const RADIUS_KM = HOSTING_LIMITS.candidateRadiusKm;

/** The parent stands in for a child whose profile the host may not see. */
function selectAvailablePlayers(
  event: EventRow,
  cells: number[],
  now: Date,
): RawBuilder<unknown> {
  return sql`
    select distinct on (player.id)
      player.id as user_id, ${buildRowDistanceKm('listing', event)} as distance_km, true as is_available,
      coalesce(post.child_id <> player.id, false) as is_for_child,
      case when post.age_min = post.age_max then post.age_min end as age,
      coalesce(nullif(post.class_level, 'Open'), player.class_level) as class_level,
      array_remove(listing.position || array_remove(player.positions, listing.position), null) as positions,
      coalesce(post.level, player.level) as level,
      coalesce(post.pitch_style, player.pitch_style) as pitch_style,
      post.place_name
    from event_listings as listing
    join events as post on post.id = listing.event_id
    join users as player on player.id = coalesce(
      (select child.id from users as child
        where child.id = post.child_id and ${canViewProfile({ userId: event.hostId }, 'child', now)}),
      post.host_id)
    where listing.cell = any(${cells}) and ${buildRowDistanceKm('listing', event)} <= ${RADIUS_KM}
      and listing.type = 'sub_available' and listing.sport = ${event.sport}
      and listing.start_at < ${event.endAt} and listing.end_at > greatest(${event.startAt}::timestamptz, ${now})
      and listing.age_min <= ${event.ageMax + AGE_TOLERANCE_YEARS}
      and listing.age_max >= ${event.ageMin - AGE_TOLERANCE_YEARS}
      and post.cancelled_at is null and not post.is_filled
    order by player.id, distance_km, post.id`;
}

function selectOpenPlayers(
  event: EventRow,
  cells: number[],
  now: Date,
): RawBuilder<unknown> {
  const distanceKm = buildDistanceKm(event, {
    lat: sql.ref<number>('townLat'),
    lng: sql.ref<number>('townLng'),
  });
  return sql`
    select id, ${distanceKm}, false, false, ${now.getUTCFullYear()} - birth_year, class_level, positions,
      level, pitch_style, home_place
    from users
    where open_to_sub and get_grid_cell(town_lat, town_lng) = any(${cells})
      and birth_year between ${getBirthYear(event.ageMax + AGE_TOLERANCE_YEARS, now)}
        and ${getBirthYear(event.ageMin - AGE_TOLERANCE_YEARS, now)}
      and role = 'player' and ${event.sport} = any(sports) and ${distanceKm} <= ${RADIUS_KM}`;
}

/**
 * Subquery with a row for each player who offered to sub near `event`. It reads
 * only town centers and public posts, never a home or a schedule.
 * The sort keys lead the row, where a comparison finds them at fixed offsets.
 */
export function selectCandidatePool(
  event: EventRow,
  now: Date,
): RawBuilder<unknown> {
  const cells = listCoveringCellNumbers(event, RADIUS_KM);
  return sql`(
    with available as (${selectAvailablePlayers(event, cells, now)})
    select * from available
    union all
    select * from (${selectOpenPlayers(event, cells, now)}) as open_player
    where open_player.id not in (select user_id from available))`;
}
