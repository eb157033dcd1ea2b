import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import type { IconName } from '@/assets/svg';
import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import { type ColorName, colors, radii, shadows, spacing } from '@/style/theme';

/** Clears the tab bar's disc and a two-row action bar. */
const BOTTOM_OFFSET = 136;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => (
    <ToastMessage text={text1} icon="circle-check" iconColor="grass" />
  ),
  error: ({ text1 }) => (
    <ToastMessage text={text1} icon="circle-alert" iconColor="note" />
  ),
  info: ({ text1 }) => (
    <ToastMessage text={text1} icon="info" iconColor="white" />
  ),
};

interface ToastMessageProps {
  text?: string;
  icon: IconName;
  iconColor: ColorName;
}

/** Shows the messages of `showToast`. Mounted once, as the root's last child. */
function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

function ToastMessage({
  text,
  icon,
  iconColor,
}: ToastMessageProps): ReactElement | null {
  if (!text) {
    return null;
  }
  return (
    <View role="status" style={styles.toast}>
      <Icon name={icon} color={iconColor} />
      <AppText variant="label" color="white" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.ink,
    boxShadow: shadows.card,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});

export default ToastHost;
