import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { IconName } from '@/assets/svg';
import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import { colors, radii, spacing } from '@/style/theme';

const TONES = {
  info: { icon: 'info', iconColor: 'deepGreen', backgroundColor: colors.tint },
  warning: {
    icon: 'triangle-alert',
    iconColor: 'ink',
    backgroundColor: colors.note,
  },
  error: {
    icon: 'circle-alert',
    iconColor: 'red',
    backgroundColor: colors.urgent,
  },
} as const;

interface NoticeProps {
  text: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** An inline explanation, warning or error. */
function Notice({
  text,
  tone = 'info',
  icon,
  style,
}: NoticeProps): ReactElement {
  const { icon: toneIcon, iconColor, backgroundColor } = TONES[tone];
  return (
    <View
      accessible
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor }, style]}>
      <Icon name={icon ?? toneIcon} size={18} color={iconColor} />
      <AppText variant="small" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.row,
  },
  text: { flex: 1 },
});

export default Notice;
