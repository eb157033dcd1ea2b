import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Notice from '@/components/Notice';
import DeviceLocationRow from '@/components/places/DeviceLocationRow';
import PlaceResultList from '@/components/places/PlaceResultList';
import SearchField from '@/components/SearchField';
import { useOwnUser } from '@/hooks/users';
import { inputStyles } from '@/style/input';
import { spacing } from '@/style/theme';
import { PLACE_RULES, type PlacePurpose } from '@/utils/placePurposes';
import { parseCoordinates } from '@contract/coordinates';
import type { Place } from '@contract/places';

interface PlaceSearchProps {
  purpose: PlacePurpose;
  onSelect: (place: Place) => void;
  /** Receives the typed text, as a name for the new field. */
  onAddVenue?: (name: string) => void;
  inputRef?: Ref<TextInput>;
  error?: string;
}

function PlaceSearch({
  purpose,
  onSelect,
  onAddVenue,
  inputRef,
  error,
}: PlaceSearchProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const rules = PLACE_RULES[purpose];
  const labelKey = rules.hasVenues
    ? 'places.search.fields'
    : 'places.search.towns';
  const isName = parseCoordinates(text).problem === 'unreadable';
  const LocationOption = rules.isPublic
    ? PublicLocationOption
    : DeviceLocationRow;

  return (
    <View style={styles.search}>
      <SearchField
        label={t(purpose === 'venue' ? 'places.search.point' : labelKey)}
        value={text}
        onChangeText={setText}
        ref={inputRef}
        style={Boolean(error) && inputStyles.invalid}
      />
      {error ? (
        <AppText role="alert" variant="small" color="red">
          {error}
        </AppText>
      ) : null}
      {text === '' && <LocationOption purpose={purpose} onSelect={onSelect} />}
      <PlaceResultList text={text.trim()} rules={rules} onSelect={onSelect} />
      {rules.hasVenues && (
        <Button
          variant="tint"
          icon="plus"
          label={t('places.venue.add')}
          onPress={() => onAddVenue?.(isName ? text.trim() : '')}
        />
      )}
      <AppText variant="caption" color="muted" isCentered>
        {t('places.credit')}
      </AppText>
    </View>
  );
}

function PublicLocationOption({
  purpose,
  onSelect,
}: PlaceSearchProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: user } = useOwnUser();
  if (!user) {
    return null;
  }
  return user.isMinor ? (
    <Notice icon="eye" text={t('places.minorNotice')} />
  ) : (
    <DeviceLocationRow purpose={purpose} onSelect={onSelect} />
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.sm },
});

export default PlaceSearch;
