import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@/components/AppText';
import FieldFrame, { type FieldProps } from '@/components/FieldFrame';
import Icon from '@/components/Icon';
import PlacePicker from '@/components/places/PlacePicker';
import Touchable from '@/components/Touchable';
import { inputStyles } from '@/style/input';
import { PLACE_RULES, type PlacePurpose } from '@/utils/placePurposes';
import type { Place } from '@contract/places';

interface PlaceFieldProps extends FieldProps {
  value: Pick<Place, 'name'> | null;
  onChange: (place: Place) => void;
  purpose: PlacePurpose;
  placeholder?: string;
}

function PlaceField({
  value,
  onChange,
  purpose,
  placeholder,
  ...fieldProps
}: PlaceFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const valueText =
    value?.name ??
    placeholder ??
    t(
      PLACE_RULES[purpose].hasVenues
        ? 'places.search.fields'
        : 'places.search.towns',
    );

  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText}`}
        onPress={() => setIsOpen(true)}
        style={[
          inputStyles.box,
          Boolean(fieldProps.error) && inputStyles.invalid,
        ]}>
        <Icon name="map-pin" size={18} color={value ? 'deepGreen' : 'muted'} />
        <AppText
          color={value ? 'ink' : 'muted'}
          numberOfLines={2}
          style={inputStyles.value}>
          {valueText}
        </AppText>
      </Touchable>
      <PlacePicker
        title={fieldProps.label}
        purpose={purpose}
        isOpen={isOpen}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}

export default PlaceField;
