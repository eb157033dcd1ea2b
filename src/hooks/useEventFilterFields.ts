import { useTranslation } from 'react-i18next';

import {
  type DiscoverFilters,
  updateEventFilters,
  useEventFilters,
} from '@/stores/eventFilters';
import type { Option } from '@/type/option';
import {
  addEmptyOption,
  getClassLevelOptions,
  getEventTypeOptions,
  getLevelOptions,
  getPitchStyleOptions,
  getPositionOptions,
  getSportOptions,
  RADIUS_OPTIONS,
} from '@/utils/options';
import { EVENT_TYPES } from '@contract/enums';
import { DEFAULT_ALERT_TYPES } from '@contract/users';
import { useOwnUser } from '@/hooks/users';

type FilterName =
  | 'radiusKm'
  | 'sport'
  | 'type'
  | 'classLevel'
  | 'level'
  | 'pitchStyle'
  | 'position';

interface FilterField<Name extends FilterName> {
  label: string;
  options: Option<DiscoverFilters[Name]>[];
  value: DiscoverFilters[Name];
  onChange: (value: DiscoverFilters[Name]) => void;
}

/** Props of each single-choice filter, for its chip and for its select in the filter sheet. */
export function useEventFilterFields(): {
  [Name in FilterName]: FilterField<Name>;
} {
  const { t } = useTranslation();
  const filters = useEventFilters();
  const role = useOwnUser().data?.role;
  const anyLabel = t('events.filters.any');
  // The types that the role looks for come first.
  const types = [
    ...new Set([...(role ? DEFAULT_ALERT_TYPES[role] : []), ...EVENT_TYPES]),
  ];

  function createField<Name extends FilterName>(
    name: Name,
    label: string,
    options: FilterField<Name>['options'],
  ): FilterField<Name> {
    return {
      label,
      options,
      value: filters[name],
      onChange: value => updateEventFilters({ [name]: value }),
    };
  }

  return {
    radiusKm: createField(
      'radiusKm',
      t('events.filters.distance'),
      RADIUS_OPTIONS,
    ),
    sport: createField(
      'sport',
      t('events.fields.sport'),
      addEmptyOption(anyLabel, getSportOptions(t)),
    ),
    type: createField(
      'type',
      t('events.fields.type'),
      addEmptyOption(anyLabel, getEventTypeOptions(t, types)),
    ),
    classLevel: createField(
      'classLevel',
      t('events.fields.classLevel'),
      addEmptyOption(anyLabel, getClassLevelOptions(t)),
    ),
    level: createField(
      'level',
      t('events.fields.level'),
      addEmptyOption(anyLabel, getLevelOptions(t, filters.sport)),
    ),
    pitchStyle: createField(
      'pitchStyle',
      t('events.fields.pitchStyle'),
      addEmptyOption(anyLabel, getPitchStyleOptions(t)),
    ),
    position: createField(
      'position',
      t('events.fields.position'),
      addEmptyOption(anyLabel, getPositionOptions(t)),
    ),
  };
}
