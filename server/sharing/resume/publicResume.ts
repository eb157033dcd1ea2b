import { posix } from 'node:path';
import type { Selectable, SelectQueryBuilder } from 'kysely';

import { LIMITS } from '@contract/limits';
import type { Experience, Game, Measurement, Training } from '@contract/resume';
import { isMinorUser } from '../../access';
import type { Context } from '../../context';
import type { Tables } from '../../db/tables';
import { createNotFoundError } from '../../http/errors';
import { getHighlightDirectoryKey } from '../../media/keys';
import { experienceSection } from '../../resume/experience';
import { gamesSection } from '../../resume/games';
import { listLatestMeasurements } from '../../resume/measurements';
import { trainingSection } from '../../resume/training';
import type { UsersTable } from '../../users/tables';
import { getResumePageUrl, HAS_GUARDIAN_APPROVAL } from './resumeLinks';

const PUBLIC_COLUMNS = [
  'displayName',
  'role',
  'sports',
  'classLevel',
  'color',
  'homePlace',
  'positions',
  'bats',
  'throws',
  'bio',
  'graduationYear',
  'heightInches',
  'weightPounds',
] as const;
const OPTIONAL_COLUMNS = [
  'school',
  'gpa',
  'contactEmail',
  'contactPhone',
] as const;
const ALL_ROWS = { limit: LIMITS.resumeSectionRows, offset: 0 };

export type PublicProfile = Pick<
  Selectable<UsersTable>,
  (typeof PUBLIC_COLUMNS | typeof OPTIONAL_COLUMNS)[number]
>;

interface PublicHighlight {
  id: string;
  title: string;
  videoUrl: string;
  thumbUrl: string;
}

/** Holds only what the link's options allow. Every URL contains the token, so revoking ends them all. */
export interface PublicResume {
  url: string;
  photoUrl: string | null;
  profile: PublicProfile;
  highlights: PublicHighlight[];
  measurements: Measurement[];
  experience: Experience[];
  training: Training[];
  upcomingGames: Game[];
}

function selectActiveLink(
  context: Context,
  token: string,
): SelectQueryBuilder<Tables, 'resumeLinks' | 'users', {}> {
  return context.db
    .selectFrom('resumeLinks')
    .innerJoin('users', 'users.id', 'resumeLinks.ownerId')
    .where('token', '=', token)
    .where('suspendedAt', 'is', null);
}

async function listPublicHighlights(
  context: Context,
  ownerId: string,
  pageUrl: string,
): Promise<PublicHighlight[]> {
  const rows = await context.db
    .selectFrom('highlights')
    .select(['id', 'title', 'videoKey', 'thumbKey'])
    .where('ownerId', '=', ownerId)
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map(({ id, title, videoKey, thumbKey }) => ({
    id,
    title,
    videoUrl: `${pageUrl}/highlights/${id}/${posix.basename(videoKey)}`,
    thumbUrl: `${pageUrl}/highlights/${id}/${posix.basename(thumbKey)}`,
  }));
}

export async function getPublicResume(
  context: Context,
  token: string,
): Promise<PublicResume> {
  const { db } = context;
  const now = context.clock.now();
  const link = await selectActiveLink(context, token)
    .select([
      'ownerId',
      'avatarKey',
      'showSchool',
      'showSchedule',
      'showContact',
    ])
    .select([
      isMinorUser('users', now).as('isMinor'),
      HAS_GUARDIAN_APPROVAL.as('showGameDetails'),
    ])
    .executeTakeFirstOrThrow(createNotFoundError);
  const { ownerId } = link;
  const url = getResumePageUrl(context, token);
  const view = {
    ownerId,
    now,
    canViewPrivateDetails: !link.isMinor || link.showGameDetails,
  };
  const [profile, highlights, measurements, experience, training, games] =
    await Promise.all([
      db
        .selectFrom('users')
        .select([...PUBLIC_COLUMNS, ...OPTIONAL_COLUMNS])
        .where('id', '=', ownerId)
        .executeTakeFirstOrThrow(createNotFoundError),
      listPublicHighlights(context, ownerId, url),
      listLatestMeasurements(db, ownerId),
      experienceSection.listItems(db, view, ALL_ROWS),
      trainingSection.listItems(db, view, ALL_ROWS),
      link.showSchedule ? gamesSection.listItems(db, view, ALL_ROWS) : [],
    ]);
  return {
    url,
    photoUrl: link.avatarKey && `${url}/photo`,
    profile: {
      ...profile,
      ...(!link.showSchool && { school: null, gpa: null }),
      ...(!link.showContact && { contactEmail: null, contactPhone: null }),
    },
    highlights,
    measurements,
    experience,
    training,
    upcomingGames: games.filter(game => !game.isPast),
  };
}

export async function countResumeView(
  context: Context,
  token: string,
): Promise<void> {
  await context.db
    .updateTable('resumeLinks')
    .set(eb => ({ viewCount: eb('viewCount', '+', 1) }))
    .where('token', '=', token)
    .execute();
}

export async function getPublicPhotoKey(
  context: Context,
  token: string,
): Promise<string> {
  const link = await selectActiveLink(context, token)
    .select('avatarKey')
    .executeTakeFirst();
  if (!link?.avatarKey) {
    throw createNotFoundError();
  }
  return link.avatarKey;
}

export async function getPublicHighlightKey(
  context: Context,
  { token, id, fileName }: { token: string; id: string; fileName: string },
): Promise<string> {
  const { ownerId, mediaAssetId } = await selectActiveLink(context, token)
    .innerJoin('highlights', 'highlights.ownerId', 'users.id')
    .select(['highlights.ownerId', 'mediaAssetId'])
    .where('highlights.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
  return `${getHighlightDirectoryKey(ownerId, mediaAssetId)}/${fileName}`;
}
