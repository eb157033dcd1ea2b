import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import FieldFrame from '@/components/FieldFrame';
import FieldRow from '@/components/FieldRow';
import ListRow from '@/components/ListRow';
import Notice from '@/components/Notice';
import PlaceSearch from '@/components/places/PlaceSearch';
import TextField from '@/components/TextField';
import Toggle from '@/components/Toggle';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import type { Place } from '@contract/places';

export interface VenueValues {
  name: string;
  address: string;
  point: Place | null;
  isPublic: boolean;
}

interface VenueFormProps {
  form: SchemaForm<VenueValues>;
  onCancel: () => void;
}

function VenueForm({ form, onCancel }: VenueFormProps): ReactElement {
  const { t } = useTranslation();
  const { point } = form.values;

  return (
    <>
      <TextField
        {...form.getTextProps('name')}
        label={t('places.venue.name')}
        placeholder={t('places.venue.namePlaceholder')}
        autoCapitalize="words"
      />
      <TextField
        {...form.getTextProps('address')}
        label={t('places.venue.address')}
        autoCapitalize="words"
      />
      <FieldFrame label={t('places.venue.point')}>
        {point ? (
          <ListRow
            variant="tint"
            icon="map-pin"
            title={point.name}
            subtitle={t('places.pin', {
              lat: point.lat.toFixed(5),
              lng: point.lng.toFixed(5),
            })}
            value={t('places.venue.changePoint')}
            hasChevron={false}
            onPress={() => form.setValue('point', null)}
          />
        ) : (
          <PlaceSearch
            purpose="venue"
            error={form.errors.lat && t('places.venue.pointRequired')}
            onSelect={place => form.setValue('point', place)}
          />
        )}
      </FieldFrame>
      <Toggle
        {...form.getFieldProps('isPublic')}
        label={t('places.venue.public')}
        hint={t('places.venue.publicHint')}
      />
      {form.formError && <Notice tone="error" text={form.formError} />}
      <FieldRow>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onCancel}
        />
        <Button
          label={t('places.venue.save')}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      </FieldRow>
    </>
  );
}

export default VenueForm;
