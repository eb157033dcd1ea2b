import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FieldFrame from '@/components/FieldFrame';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { personalColors, radii, sizes, spacing } from '@/style/theme';
import { PERSONAL_COLORS, type PersonalColor } from '@contract/enums';

interface ColorFieldProps {
  value: PersonalColor;
  onChange: (color: PersonalColor) => void;
}

function ColorField({ value, onChange }: ColorFieldProps): ReactElement {
  const { t } = useTranslation();
  const label = t('people.fields.color');
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {PERSONAL_COLORS.map(color => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`people.colors.${color}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.swatch, { backgroundColor: personalColors[color] }]}>
            {color === value && <Icon name="check" color="white" />}
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});

export default ColorField;
