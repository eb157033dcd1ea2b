import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '@/components/Chip';
import ChipRow from '@/components/ChipRow';
import FilterChip from '@/components/FilterChip';
import FontScaleLimit from '@/components/FontScaleLimit';
import AreaChip, { type SearchArea } from '@/components/people/AreaChip';
import type { Option } from '@/type/option';
import {
  addEmptyOption,
  getBattingSideOptions,
  getClassLevelOptions,
  getLevelOptions,
  getPitchStyleOptions,
  getPositionOptions,
  getRoleOptions,
  getSportOptions,
  getThrowingSideOptions,
} from '@/utils/options';
import type { PeopleFilters } from '@contract/people';

type ChoiceName =
  | 'role'
  | 'sport'
  | 'class'
  | 'position'
  | 'bats'
  | 'throws'
  | 'level'
  | 'pitchStyle';

interface PeopleFilterBarProps {
  filters: PeopleFilters;
  onChangeFilters: (filters: PeopleFilters) => void;
  area: SearchArea | null;
  onChangeArea: (area: SearchArea | null) => void;
}

function PeopleFilterBar({
  filters,
  onChangeFilters,
  area,
  onChangeArea,
}: PeopleFilterBarProps): ReactElement {
  const { t } = useTranslation();

  const getChipProps = (name: ChoiceName, options: Option<string>[]) => ({
    label: t(`people.fields.${name}`),
    options: addEmptyOption(t('people.search.any'), options),
    value: filters[name] ?? null,
    onChange: (value: string | null) =>
      onChangeFilters({ ...filters, [name]: value ?? undefined }),
  });

  return (
    <FontScaleLimit>
      <ChipRow isScrollable>
        <FilterChip {...getChipProps('role', getRoleOptions(t))} />
        <FilterChip {...getChipProps('sport', getSportOptions(t))} />
        <AreaChip area={area} onChange={onChangeArea} />
        <FilterChip {...getChipProps('position', getPositionOptions(t))} />
        <FilterChip {...getChipProps('class', getClassLevelOptions(t))} />
        <Chip
          label={t('people.fields.openToSub')}
          isSelected={filters.openToSub}
          onPress={() =>
            onChangeFilters({
              ...filters,
              openToSub: filters.openToSub ? undefined : true,
            })
          }
        />
        <FilterChip {...getChipProps('bats', getBattingSideOptions(t))} />
        <FilterChip {...getChipProps('throws', getThrowingSideOptions(t))} />
        <FilterChip {...getChipProps('level', getLevelOptions(t, null))} />
        <FilterChip {...getChipProps('pitchStyle', getPitchStyleOptions(t))} />
      </ChipRow>
    </FontScaleLimit>
  );
}

export default memo(PeopleFilterBar);
