import { useState, type ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListRow from '@/components/ListRow';
import OptionSheet from '@/components/OptionSheet';
import PlacePicker from '@/components/places/PlacePicker';
import SettingsSection from '@/components/settings/SettingsSection';
import { useChangeLanguage, type EditableSettings } from '@/hooks/settings';
import { useLanguageStore } from '@/stores/language';
import { addEmptyOption } from '@/utils/options';
import { DISTANCE_UNITS, LANGUAGES } from '@contract/enums';

function PreferenceRows({
  user,
  saveSettings,
}: EditableSettings): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chosenLanguage = useLanguageStore(state => state.chosenLanguage);
  const changeLanguage = useChangeLanguage();
  const [openPicker, setOpenPicker] = useState<
    'home' | 'unit' | 'language' | null
  >(null);
  const closePicker = () => setOpenPicker(null);

  return (
    <SettingsSection title={t('settings.preferences')}>
      <ListRow
        icon="house"
        title={t('settings.home')}
        value={user.homePlace}
        onPress={() => setOpenPicker('home')}
      />
      <ListRow
        icon="ruler"
        title={t('settings.unit.label')}
        value={t(`settings.unit.names.${user.distanceUnit}`)}
        onPress={() => setOpenPicker('unit')}
      />
      <ListRow
        icon="languages"
        title={t('settings.language.label')}
        value={
          chosenLanguage
            ? t(`settings.language.names.${chosenLanguage}`)
            : t('settings.language.device')
        }
        onPress={() => setOpenPicker('language')}
      />
      <ListRow
        icon="calendar-sync"
        title={t('settings.calendarFeed')}
        hasDivider={false}
        onPress={() => navigation.navigate('CalendarFeed')}
      />
      <PlacePicker
        purpose="home"
        title={t('settings.home')}
        isOpen={openPicker === 'home'}
        onSelect={place =>
          saveSettings({ homeLat: place.lat, homeLng: place.lng })
        }
        onClose={closePicker}
      />
      <OptionSheet
        title={t('settings.unit.label')}
        options={DISTANCE_UNITS.map(value => ({
          value,
          label: t(`settings.unit.names.${value}`),
        }))}
        value={user.distanceUnit}
        onChange={distanceUnit => saveSettings({ distanceUnit })}
        isOpen={openPicker === 'unit'}
        onClose={closePicker}
      />
      <OptionSheet
        title={t('settings.language.label')}
        options={addEmptyOption(
          t('settings.language.device'),
          LANGUAGES.map(value => ({
            value,
            label: t(`settings.language.names.${value}`),
          })),
        )}
        value={chosenLanguage}
        onChange={changeLanguage}
        isOpen={openPicker === 'language'}
        onClose={closePicker}
      />
    </SettingsSection>
  );
}

export default PreferenceRows;
