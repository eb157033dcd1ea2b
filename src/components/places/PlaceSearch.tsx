import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Notice from '@/components/Notice';
import DeviceLocationRow from '@/components/places/DeviceLocationRow';
import PlaceResultList from '@/components/places/PlaceResultList';
import SearchField from '@/components/SearchField';
import { useOwnUser } from '@/hooks/users';
import { spacing } from '@/style/theme';
import { PLACE_RULES, type PlacePurpose } from '@/utils/placePurposes';
import type { Place } from '@contract/places';

interface PlaceSearchProps {
  purpose: PlacePurpose;
  onSelect: (place: Place) => void;
  autoFocus?: boolean;
  /** Shown below the results. */
  children?: ReactNode;
}

function PlaceSearch({
  purpose,
  onSelect,
  autoFocus,
  children,
}: PlaceSearchProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const rules = PLACE_RULES[purpose];
  const labelKey = rules.hasVenues
    ? 'places.search.fields'
    : 'places.search.towns';
  const LocationOption = rules.isPublic
    ? PublicLocationOption
    : DeviceLocationRow;

  return (
    <View style={styles.search}>
      <SearchField
        label={t(purpose === 'venue' ? 'places.search.point' : labelKey)}
        value={text}
        onChangeText={setText}
        autoFocus={autoFocus}
      />
      {text === '' && <LocationOption purpose={purpose} onSelect={onSelect} />}
      <PlaceResultList text={text.trim()} rules={rules} onSelect={onSelect} />
      {children}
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
