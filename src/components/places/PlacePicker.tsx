import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import PlaceSearch from '@/components/places/PlaceSearch';
import VenueForm, { type VenueValues } from '@/components/places/VenueForm';
import Sheet, { type SheetControlProps } from '@/components/Sheet';
import { useSaveVenue } from '@/hooks/places';
import { useConfirmDiscard } from '@/hooks/useConfirm';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { PlacePurpose } from '@/utils/placePurposes';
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
  const searchInputRef = useRef<TextInput>(null);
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
      setIsAddingVenue(false);
    },
  });
  const openForm = (name: string) => {
    form.reset({ ...EMPTY_VENUE, name });
    setIsAddingVenue(true);
  };
  const onCancelForm = async () => {
    if (!form.isDirty || (await confirmDiscard())) {
      setIsAddingVenue(false);
    }
  };

  return (
    <Sheet
      isTall
      title={isAddingVenue ? t('places.venue.add') : title}
      isOpen={isOpen}
      // The sheet reports its final position one frame before drawing it.
      onOpened={() =>
        requestAnimationFrame(() => searchInputRef.current?.focus())
      }
      onClose={onClose}>
      {isAddingVenue ? (
        <VenueForm form={form} onCancel={onCancelForm} />
      ) : (
        <PlaceSearch
          purpose={purpose}
          inputRef={searchInputRef}
          onSelect={selectPlace}
          onAddVenue={openForm}
        />
      )}
    </Sheet>
  );
}

export default PlacePicker;
