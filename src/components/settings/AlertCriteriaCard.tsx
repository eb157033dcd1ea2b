import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import Chip from '@/components/Chip';
import ChipRow from '@/components/ChipRow';
import ListRow from '@/components/ListRow';
import Notice from '@/components/Notice';
import OptionSheet from '@/components/OptionSheet';
import AlertAgesSheet from '@/components/settings/AlertAgesSheet';
import RadiusSlider from '@/components/settings/RadiusSlider';
import type { EditableSettings } from '@/hooks/settings';
import { colors, spacing } from '@/style/theme';
import { describeAlertCriteria, getAlertAgeRange } from '@/utils/alertSummary';
import { addEmptyOption, getClassLevelOptions } from '@/utils/options';
import { EVENT_TYPES, type EventType } from '@contract/enums';
import { formatRange } from '@contract/formatting';

function AlertCriteriaCard({
  user,
  saveSettings,
}: EditableSettings): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'ages' | 'classLevel' | null>(
    null,
  );
  const ages = getAlertAgeRange(user);
  const closeSheet = () => setOpenSheet(null);

  const toggleType = (type: EventType) =>
    saveSettings({
      alertTypes: user.alertTypes.includes(type)
        ? user.alertTypes.filter(otherType => otherType !== type)
        : [...user.alertTypes, type],
    });

  return (
    <Card variant="raised">
      <AppText role="heading" variant="heading">
        {t('settings.alerts.title')}
      </AppText>
      <ChipRow>
        {EVENT_TYPES.map(type => (
          <Chip
            key={type}
            label={t(`labels.eventType.${type}`)}
            isSelected={user.alertTypes.includes(type)}
            onPress={() => toggleType(type)}
          />
        ))}
      </ChipRow>
      <View style={styles.radius}>
        <RadiusSlider
          label={t('settings.alerts.radius', { place: user.homePlace })}
          radiusKm={user.alertRadiusKm}
          onChange={alertRadiusKm => saveSettings({ alertRadiusKm })}
        />
      </View>
      <View style={styles.filters}>
        <ListRow
          title={t('settings.alerts.ages')}
          value={
            ages ? formatRange(ages.min, ages.max) : t('settings.alerts.any')
          }
          hasDivider={false}
          onPress={() => setOpenSheet('ages')}
          style={styles.filter}
        />
        <ListRow
          title={t('settings.alerts.classLevel')}
          value={
            user.alertClass
              ? t(`labels.classLevel.${user.alertClass}`)
              : t('settings.alerts.any')
          }
          hasDivider={false}
          onPress={() => setOpenSheet('classLevel')}
          style={styles.filter}
        />
      </View>
      <Notice icon="bell-ring" text={describeAlertCriteria(t, user)} />
      <AlertAgesSheet
        user={user}
        saveSettings={saveSettings}
        isOpen={openSheet === 'ages'}
        onClose={closeSheet}
      />
      <OptionSheet
        title={t('settings.alerts.classLevel')}
        options={addEmptyOption(
          t('settings.alerts.any'),
          getClassLevelOptions(t),
        )}
        value={user.alertClass}
        onChange={alertClass => saveSettings({ alertClass })}
        isOpen={openSheet === 'classLevel'}
        onClose={closeSheet}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  filter: { flexGrow: 1, minWidth: 140 },
  radius: {
    marginTop: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
});

export default AlertCriteriaCard;
