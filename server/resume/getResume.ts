import type { Resume, SectionPreview } from '@contract/resume';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { getProfile } from '../users/profile';
import { experienceSection } from './experience';
import { gamesSection } from './games';
import { listLatestMeasurements } from './measurements';
import { countSectionRows } from './readSection';
import type { Section, SectionView } from './section';
import { trainingSection } from './training';
import { listTrainingSuggestions } from './trainingSuggestions';

const PREVIEW_ROW_COUNT = 5;
const SUGGESTION_COUNT = 3;

async function previewSection<Input, Item>(
  db: Database,
  section: Section<Input, Item>,
  view: SectionView,
): Promise<SectionPreview<Item>> {
  const items = await section.listItems(db, view, {
    limit: PREVIEW_ROW_COUNT,
    offset: 0,
  });
  const totalCount =
    items.length < PREVIEW_ROW_COUNT
      ? items.length
      : await countSectionRows(db, section.table, view.ownerId);
  return { items, totalCount };
}

export async function getResume(
  context: Context,
  actor: Actor,
  ownerId: string,
): Promise<Resume> {
  const profile = await getProfile(context, actor, ownerId);
  const db = context.preparedDb;
  const view = {
    ownerId,
    canViewPrivateDetails: profile.canViewPrivateDetails,
    now: context.clock.now(),
  };
  const [
    experience,
    games,
    training,
    measurements,
    measurementCount,
    suggestions,
  ] = await Promise.all([
    previewSection(db, experienceSection, view),
    previewSection(db, gamesSection, view),
    previewSection(db, trainingSection, view),
    listLatestMeasurements(db, ownerId),
    countSectionRows(db, 'measurements', ownerId),
    profile.isSelf ? listTrainingSuggestions(db, ownerId, view.now) : [],
  ]);
  return {
    profile,
    experience,
    games: { ...games, items: games.items.filter(game => !game.isPast) },
    training,
    measurements: { items: measurements, totalCount: measurementCount },
    trainingSuggestions: suggestions.slice(0, SUGGESTION_COUNT),
  };
}
