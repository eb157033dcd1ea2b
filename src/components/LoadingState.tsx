import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { BallArt } from '@/assets/svg';
import AppText from '@/components/AppText';
import { spacing } from '@/style/theme';

const ROTATION_ANIMATION = { duration: 1100, easing: Easing.linear };

interface LoadingStateProps {
  /** For a list footer or a section. */
  isCompact?: boolean;
}

function LoadingState({ isCompact = false }: LoadingStateProps): ReactElement {
  const { t } = useTranslation();
  const degrees = useSharedValue(0);
  const size = isCompact ? 24 : 40;

  useEffect(() => {
    degrees.set(withRepeat(withTiming(360, ROTATION_ANIMATION), -1));
  }, [degrees]);

  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.get()}deg` }],
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, !isCompact && styles.full]}>
      <Animated.View style={rotationStyle}>
        <BallArt width={size} height={size} />
      </Animated.View>
      {!isCompact && (
        <AppText variant="hand" color="muted">
          {t('common.loading')}…
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  full: { flexGrow: 1, gap: spacing.sm, paddingVertical: 48 },
});

export default LoadingState;
