import type { TFunction } from 'i18next';

import { formatDate, formatTime } from '@/utils/dates';
import { formatRange, joinDetails, NO_BREAK_SPACE } from '@contract/formatting';
import {
  MEASUREMENT_SCALES,
  type Experience,
  type Game,
  type Measurement,
  type MeasurementKind,
  type ResumeItems,
  type ResumeSectionName,
  type TrainingInput,
} from '@contract/resume';

interface ItemText {
  title: string;
  subtitle: string;
  caption: string;
}

type DescribedGame = Pick<
  Game,
  'opponent' | 'date' | 'startLocal' | 'zoneLabel' | 'placeName' | 'homeAway'
>;

export function getUnitLabel(t: TFunction, kind: MeasurementKind): string {
  return t(`labels.measurementUnit.${MEASUREMENT_SCALES[kind].unit}`);
}

/** "vs. Allen Storm", or "at Allen Storm" for an away game. */
export function describeOpponent(
  t: TFunction,
  { opponent, homeAway }: DescribedGame,
): string {
  return homeAway === 'away'
    ? t('resume.games.at', { opponent })
    : t('resume.games.versus', { opponent });
}

export function describeGame(t: TFunction, game: DescribedGame): ItemText {
  const { date, startLocal, zoneLabel, placeName, homeAway } = game;
  const isTimeHidden = homeAway === null;
  const time = startLocal
    ? `${formatTime(startLocal)} ${zoneLabel ?? ''}`.trim()
    : t('resume.games.timeToBeAnnounced');
  return {
    title: describeOpponent(t, game),
    subtitle: joinDetails([formatDate(date), !isTimeHidden && time]),
    caption: joinDetails([
      homeAway && homeAway !== 'neutral' && t(`labels.homeAway.${homeAway}`),
      placeName,
    ]),
  };
}

function describeExperience(t: TFunction, experience: Experience): ItemText {
  const { startYear, endYear } = experience;
  return {
    title: experience.organization,
    subtitle: joinDetails([
      t(`labels.experienceKind.${experience.kind}`),
      experience.roleOrPosition,
      endYear === null
        ? t('resume.experience.since', { year: startYear })
        : formatRange(startYear, endYear),
    ]),
    caption: experience.notes,
  };
}

function describeTraining(
  t: TFunction,
  { name, kind, year, notes }: TrainingInput,
): ItemText {
  return {
    title: name,
    subtitle: joinDetails([t(`labels.trainingKind.${kind}`), String(year)]),
    caption: notes,
  };
}

function describeMeasurement(
  t: TFunction,
  { kind, value, measuredOn, measuredBy }: Measurement,
): ItemText {
  return {
    title: joinDetails([
      t(`labels.measurement.${kind}`),
      `${value}${NO_BREAK_SPACE}${getUnitLabel(t, kind)}`,
    ]),
    subtitle: formatDate(measuredOn),
    caption: t('resume.measurements.measuredByName', { name: measuredBy }),
  };
}

const DESCRIBERS: {
  [Name in ResumeSectionName]: (
    t: TFunction,
    item: ResumeItems[Name],
  ) => ItemText;
} = {
  experience: describeExperience,
  games: describeGame,
  training: describeTraining,
  measurements: describeMeasurement,
};

export function describeSectionItem<Name extends ResumeSectionName>(
  t: TFunction,
  section: Name,
  item: ResumeItems[Name],
): ItemText {
  return DESCRIBERS[section](t, item);
}
