import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import Chip from '@/components/Chip';
import ChipRow from '@/components/ChipRow';
import AgeFilterFields from '@/components/events/AgeFilterFields';
import Sheet from '@/components/Sheet';
import { useOwnUser } from '@/hooks/users';
import { updateEventFilters, useEventFilters } from '@/stores/eventFilters';
import { formatAgeRange } from '@/utils/format';
import { getAge } from '@contract/age';

function AgeFilterChip(): ReactElement {
  const { t } = useTranslation();
  const { ageMin, ageMax } = useEventFilters();
  const birthYear = useOwnUser().data?.birthYear;
  const [isOpen, setIsOpen] = useState(false);
  const isApplied = ageMin !== null && ageMax !== null;
  const ownAge = birthYear ? getAge(birthYear, new Date()) : null;

  const onPressAge = (age: number | null) => {
    updateEventFilters({ ageMin: age, ageMax: age });
    setIsOpen(false);
  };

  return (
    <>
      <Chip
        role="button"
        label={
          isApplied ? formatAgeRange(ageMin, ageMax) : t('events.filters.age')
        }
        isSelected={isApplied}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={t('events.filters.age')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}>
        <ChipRow>
          <Chip
            role="radio"
            label={t('events.filters.anyAge')}
            isSelected={!isApplied}
            onPress={() => onPressAge(null)}
          />
          {ownAge !== null && (
            <Chip
              role="radio"
              label={t('events.filters.ownAge', { age: ownAge })}
              isSelected={ageMin === ownAge && ageMax === ownAge}
              onPress={() => onPressAge(ownAge)}
            />
          )}
        </ChipRow>
        <AgeFilterFields />
        <Button
          label={t('events.filters.show')}
          onPress={() => setIsOpen(false)}
        />
      </Sheet>
    </>
  );
}

export default AgeFilterChip;
