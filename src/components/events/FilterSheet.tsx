import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import AgeFilterFields from '@/components/events/AgeFilterFields';
import FieldRow from '@/components/FieldRow';
import Select from '@/components/Select';
import Sheet, { type SheetControlProps } from '@/components/Sheet';
import Toggle from '@/components/Toggle';
import { useEventFilterFields } from '@/hooks/useEventFilterFields';
import {
  clearEventFilters,
  updateEventFilters,
  useEventFilters,
} from '@/stores/eventFilters';

/** Every filter at once. Changes apply as they are made. */
function FilterSheet({ isOpen, onClose }: SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const { sport, isFollowing } = useEventFilters();
  const fields = useEventFilterFields();

  return (
    <Sheet title={t('events.filters.title')} isOpen={isOpen} onClose={onClose}>
      <FieldRow>
        <Select {...fields.sport} />
        <Select {...fields.type} />
        <Select {...fields.classLevel} />
        <Select {...fields.level} />
        <Select {...fields.position} />
        {sport !== 'baseball' && <Select {...fields.pitchStyle} />}
      </FieldRow>
      <AgeFilterFields />
      {!isFollowing && <Select {...fields.radiusKm} />}
      <Toggle
        label={t('events.filters.followingOnly')}
        hint={t('events.filters.anyDistance')}
        value={isFollowing}
        onChange={value => updateEventFilters({ isFollowing: value })}
      />
      <FieldRow>
        <Button
          variant="secondary"
          label={t('events.filters.clear')}
          onPress={clearEventFilters}
        />
        <Button label={t('events.filters.show')} onPress={onClose} />
      </FieldRow>
    </Sheet>
  );
}

export default FilterSheet;
