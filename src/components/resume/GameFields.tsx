import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/assets/svg';
import DateTimeField from '@/components/DateTimeField';
import IconButton from '@/components/IconButton';
import PlacePicker from '@/components/places/PlacePicker';
import TextField from '@/components/TextField';
import TilePicker from '@/components/TilePicker';
import Toggle from '@/components/Toggle';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { getLocalDate } from '@/utils/dates';
import type { Place } from '@contract/places';
import { HOME_AWAY_VALUES, type HomeAway } from '@contract/resume';
import type { GameDraft } from '@contract/scheduleImport';

const DEFAULT_TIME = '18:00';
const SIDE_ICONS: Record<HomeAway, IconName> = {
  home: 'house',
  away: 'navigation',
  neutral: 'trophy',
};

interface GameFieldsProps {
  form: SchemaForm<GameDraft>;
}

function GameFields({ form }: GameFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { startAt, lat } = form.values;
  const [isDateOnly, setIsDateOnly] = useState(
    startAt !== '' && startAt === getLocalDate(startAt),
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const sideOptions = HOME_AWAY_VALUES.map(value => ({
    value,
    label: t(`labels.homeAway.${value}`),
    icon: SIDE_ICONS[value],
  }));

  const onChangeDateOnly = (isNextDateOnly: boolean) => {
    setIsDateOnly(isNextDateOnly);
    if (startAt) {
      const date = getLocalDate(startAt);
      form.setValue(
        'startAt',
        isNextDateOnly ? date : `${date}T${DEFAULT_TIME}`,
      );
    }
  };

  // Editing the name keeps a picked point, and clearing the name drops it.
  const onChangePlaceName = (placeName: string) =>
    form.setValues(values =>
      placeName
        ? { ...values, placeName }
        : { ...values, placeName, lat: null, lng: null },
    );

  const onSelectPlace = (place: Place) =>
    form.setValues(values => ({
      ...values,
      placeName: place.name,
      lat: place.lat,
      lng: place.lng,
    }));

  return (
    <>
      <TilePicker
        label={t('resume.games.side')}
        options={sideOptions}
        {...form.getFieldProps('homeAway')}
      />
      <TextField
        label={t('resume.games.opponent')}
        autoCapitalize="words"
        {...form.getTextProps('opponent')}
      />
      <DateTimeField
        label={isDateOnly ? t('resume.item.date') : t('resume.games.start')}
        isDateOnly={isDateOnly}
        {...form.getFieldProps('startAt')}
      />
      <Toggle
        label={t('resume.games.noTimeYet')}
        value={isDateOnly}
        onChange={onChangeDateOnly}
      />
      <TextField
        label={t('resume.games.place')}
        placeholder={t('common.optional')}
        hint={
          lat === null
            ? t('resume.games.homeZoneHint')
            : t('resume.games.placeZoneHint')
        }
        autoCapitalize="words"
        {...form.getTextProps('placeName')}
        onChangeText={onChangePlaceName}
        trailing={
          <IconButton
            icon="map-pin"
            color="deepGreen"
            label={t('resume.games.findPlace')}
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      <PlacePicker
        title={t('resume.games.findPlace')}
        purpose="game"
        isOpen={isPickerOpen}
        onSelect={onSelectPlace}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

export default GameFields;
