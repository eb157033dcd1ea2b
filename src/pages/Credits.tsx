import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import ListRow from '@/components/ListRow';
import ScrollPage from '@/components/ScrollPage';

const SOURCES = [
  { name: 'GeoNames', kind: 'places', url: 'https://www.geonames.org' },
  {
    name: 'OpenStreetMap',
    kind: 'timeZones',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    name: 'Kanit',
    kind: 'font',
    url: 'https://fonts.google.com/specimen/Kanit',
  },
  {
    name: 'Patrick Hand',
    kind: 'font',
    url: 'https://fonts.google.com/specimen/Patrick+Hand',
  },
  { name: 'Lucide', kind: 'icons', url: 'https://lucide.dev' },
] as const;

const SOURCE_ICONS = {
  places: 'map-pin',
  timeZones: 'globe',
  font: 'pencil',
  icons: 'images',
} as const;

function Credits(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollPage title={t('settings.credits.title')}>
      <View>
        {SOURCES.map(({ name, kind, url }) => (
          <ListRow
            key={name}
            icon={SOURCE_ICONS[kind]}
            title={name}
            subtitle={t(`settings.credits.sources.${kind}`)}
            onPress={() => Linking.openURL(url)}
          />
        ))}
      </View>
    </ScrollPage>
  );
}

export default Credits;
