import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import Chip from '@/components/Chip';
import FieldRow from '@/components/FieldRow';
import PlaceField from '@/components/places/PlaceField';
import Select from '@/components/Select';
import Sheet from '@/components/Sheet';
import { useOwnUser } from '@/hooks/users';
import { RADIUS_OPTIONS } from '@/utils/options';
import { DEFAULT_RADIUS_KM } from '@contract/geo';
import type { Place } from '@contract/places';

export interface SearchArea {
  place: Place;
  radiusKm: number;
}

interface AreaChipProps {
  /** Null searches everywhere. */
  area: SearchArea | null;
  onChange: (area: SearchArea | null) => void;
}

function AreaChip({ area, onChange }: AreaChipProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  const applyArea = (nextArea: SearchArea | null) => {
    setIsOpen(false);
    onChange(nextArea);
  };

  return (
    <>
      <Chip
        role="button"
        label={
          area
            ? t('people.search.near', { place: area.place.name })
            : t('people.search.anywhere')
        }
        isSelected={area !== null}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={t('people.search.area')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}>
        <AreaForm area={area} onChange={applyArea} />
      </Sheet>
    </>
  );
}

function AreaForm({ area, onChange }: AreaChipProps): ReactElement {
  const { t } = useTranslation();
  const { data: ownUser } = useOwnUser();
  const home = ownUser && {
    name: ownUser.homePlace,
    lat: ownUser.homeLat,
    lng: ownUser.homeLng,
  };
  const [place, setPlace] = useState<Place | null>(area?.place ?? home ?? null);
  const [radiusKm, setRadiusKm] = useState(area?.radiusKm ?? DEFAULT_RADIUS_KM);

  return (
    <>
      <PlaceField
        label={t('people.search.place')}
        purpose="search"
        value={place}
        onChange={setPlace}
      />
      <Select
        label={t('people.search.radius')}
        hint={t('people.search.radiusHint')}
        options={RADIUS_OPTIONS}
        value={radiusKm}
        onChange={setRadiusKm}
      />
      <FieldRow>
        <Button
          variant="secondary"
          label={t('people.search.clearArea')}
          onPress={() => onChange(null)}
        />
        <Button
          label={t('people.search.applyArea')}
          isDisabled={place === null}
          onPress={() => onChange(place && { place, radiusKm })}
        />
      </FieldRow>
    </>
  );
}

export default AreaChip;
