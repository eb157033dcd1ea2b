import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import Button from '@/components/Button';
import PlaceSearch from '@/components/places/PlaceSearch';
import VenueForm, { type VenueValues } from '@/components/places/VenueForm';
import Sheet, { type SheetControlProps } from '@/components/Sheet';
import { useConfirmDiscard } from '@/hooks/confirm';
import { useSchemaForm } from '@/hooks/form';
import { useSaveVenue } from '@/hooks/places';
import { PLACE_RULES, type PlacePurpose } from '@/utils/placePurposes';
import { newVenueSchema, type Place } from '@contract/places';

const EMPTY_VENUE: VenueValues = {
  name: '',
  address: '',
  point: null,
  isPublic: false,
};

interface PlacePickerProps extends SheetControlProps {
  title: string;
  purpose: PlacePurpose;
  /** `onClose` follows it. */
  onSelect: (place: Place) => void;
}

function PlacePicker({
  title,
  purpose,
  isOpen,
  onSelect,
  onClose,
}: PlacePickerProps): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const saveVenue = useSaveVenue();
  const [isAddingVenue, setIsAddingVenue] = useState(false);

  const selectPlace = (place: Place) => {
    Keyboard.dismiss();
    onSelect(place);
    onClose();
  };
  // The form's state is kept outside the sheet, so that a swipe loses no typed text.
  const form = useSchemaForm({
    schema: newVenueSchema,
    initialValues: EMPTY_VENUE,
    toInput: ({ point, ...values }) => ({
      ...values,
      lat: point?.lat,
      lng: point?.lng,
    }),
    async onSubmit(venue) {
      selectPlace(await saveVenue.mutateAsync(venue));
      closeForm();
    },
  });
  const closeForm = () => {
    setIsAddingVenue(false);
    form.reset(EMPTY_VENUE);
  };
  const onCancelForm = async () => {
    if (!form.isDirty || (await confirmDiscard())) {
      closeForm();
    }
  };

  return (
    <Sheet
      isTall
      title={isAddingVenue ? t('places.venue.add') : title}
      isOpen={isOpen}
      onClose={onClose}>
      {isAddingVenue ? (
        <VenueForm form={form} onCancel={onCancelForm} />
      ) : (
        <PlaceSearch
          purpose={purpose}
          autoFocus={isOpen}
          onSelect={selectPlace}>
          {PLACE_RULES[purpose].hasVenues && (
            <Button
              variant="tint"
              icon="plus"
              label={t('places.venue.add')}
              onPress={() => setIsAddingVenue(true)}
            />
          )}
        </PlaceSearch>
      )}
    </Sheet>
  );
}

export default PlacePicker;
