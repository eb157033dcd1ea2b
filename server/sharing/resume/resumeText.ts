import { formatLocal } from '@contract/dates';
import type { Language } from '@contract/enums';
import { formatGpa, formatHeight, joinDetails } from '@contract/formatting';
import type { Experience, Game, Training } from '@contract/resume';
import { formatVenueTime } from '../../notifications/formatting';
import type { PageEnvironment } from '../../pages/pageContext';
import type { PublicProfile } from './publicResume';

export interface ResumeRow {
  id: string;
  title: string;
  detail: string;
  notes?: string;
}

/** `date` is a calendar date, such as 2027-04-10. */
export function formatCalendarDate(date: string, language: Language): string {
  return formatLocal(date, 'dateWithoutWeekday', language);
}

/** "Player · Softball · 16U · Plano, TX" */
export function describeProfile(
  { t }: PageEnvironment,
  profile: PublicProfile,
): string {
  return joinDetails([
    t(`labels.role.${profile.role}`),
    ...profile.sports.map(sport => t(`labels.sport.${sport}`)),
    profile.classLevel && t(`labels.classLevel.${profile.classLevel}`),
    profile.homePlace,
  ]);
}

export function describeBuild(
  { t }: PageEnvironment,
  { bats, throws, heightInches, weightPounds }: PublicProfile,
): string {
  return joinDetails([
    bats && t(`labels.battingSide.${bats}`),
    throws && t(`labels.throwingSide.${throws}`),
    heightInches !== null && formatHeight(heightInches),
    weightPounds !== null && `${weightPounds} lb`,
  ]);
}

export function describeSchooling(
  { t }: PageEnvironment,
  { graduationYear, school, gpa }: PublicProfile,
): string {
  return joinDetails([
    graduationYear !== null &&
      t('sharing.resume.classOf', { year: graduationYear }),
    school,
    gpa !== null && t('sharing.resume.gpa', { gpa: formatGpa(gpa) }),
  ]);
}

export function toExperienceRow(
  { t }: PageEnvironment,
  experience: Experience,
): ResumeRow {
  const { id, kind, organization, roleOrPosition, startYear, endYear, notes } =
    experience;
  const years =
    startYear === endYear
      ? `${startYear}`
      : `${startYear} – ${endYear ?? t('sharing.resume.now')}`;
  const detail = joinDetails([
    t(`labels.experienceKind.${kind}`),
    roleOrPosition,
    years,
  ]);
  return { id, title: organization, detail, notes };
}

export function toTrainingRow(
  { t }: PageEnvironment,
  { id, kind, name, year, notes }: Training,
): ResumeRow {
  const detail = joinDetails([t(`labels.trainingKind.${kind}`), `${year}`]);
  return { id, title: name, detail, notes };
}

export function toGameRow(
  { t, language }: PageEnvironment,
  game: Game,
): ResumeRow {
  const { id, opponent, homeAway, date, startAt, timeZone, placeName } = game;
  const start =
    startAt && timeZone
      ? formatVenueTime(startAt, timeZone, language)
      : formatCalendarDate(date, language);
  return {
    id,
    title: t(
      homeAway === 'away' ? 'sharing.resume.awayGame' : 'sharing.resume.game',
      { opponent },
    ),
    detail: joinDetails([start, placeName]),
  };
}
