import type { Generated } from 'kysely';

import type {
  ExperienceInput,
  HomeAway,
  MeasurementInput,
  TrainingInput,
} from '@contract/resume';

interface OwnedRow {
  id: Generated<string>;
  ownerId: string;
}

export interface GamesTable extends OwnedRow {
  opponent: string;
  /** Local noon when `hasTime` is false. */
  startAt: Date;
  hasTime: boolean;
  /** End of the local day. A game is upcoming until then, so that no list reveals a hidden hour. */
  dayEndAt: Date;
  timeZone: string;
  placeName: string;
  lat: number | null;
  lng: number | null;
  homeAway: HomeAway;
  /** Identifies the entry of the file that the game was imported from. */
  importKey: string | null;
}

export interface SectionTables {
  experiences: OwnedRow & ExperienceInput;
  games: GamesTable;
  trainings: OwnedRow & TrainingInput;
  measurements: OwnedRow & MeasurementInput;
}

export interface ResumeTables extends SectionTables {
  /** Suggestions that the owner accepted or dismissed. */
  closedTrainingSuggestions: { ownerId: string; suggestionId: string };
}
