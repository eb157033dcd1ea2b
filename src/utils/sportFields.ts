import {
  COMPETITION_LEVELS_BY_SPORT,
  type CompetitionLevel,
  type PitchStyle,
  type Sport,
} from '@contract/enums';

interface SportFields {
  sport: Sport | null;
  level: CompetitionLevel | null;
  pitchStyle: PitchStyle | null;
}

/** Sets `level` and `pitchStyle` to null where `sport` does not have them. */
export function clearFieldsOutsideSport<Fields extends SportFields>(
  fields: Fields,
): Fields {
  const { sport, level, pitchStyle } = fields;
  if (sport === null) {
    return fields;
  }
  return {
    ...fields,
    level:
      level && COMPETITION_LEVELS_BY_SPORT[sport].includes(level)
        ? level
        : null,
    pitchStyle: sport === 'softball' ? pitchStyle : null,
  };
}
