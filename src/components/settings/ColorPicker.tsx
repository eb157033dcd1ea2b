import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { colors, personalColors, radii, sizes, spacing } from '@/style/theme';
import { PERSONAL_COLORS, type PersonalColor } from '@contract/enums';

interface ColorPickerProps {
  value: PersonalColor;
  onChange: (color: PersonalColor) => void;
}

function ColorPicker({ value, onChange }: ColorPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{t('settings.color.label')}</AppText>
      <View
        role="radiogroup"
        aria-label={t('settings.color.label')}
        style={styles.options}>
        {PERSONAL_COLORS.map(color => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`settings.color.names.${color}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.target}>
            <View
              style={[
                styles.swatch,
                { backgroundColor: personalColors[color] },
              ]}>
              {color === value && <Icon name="check" size={18} color="white" />}
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
  label: { padding: spacing.sm },
  options: { flexDirection: 'row' },
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 6 },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});

export default ColorPicker;
