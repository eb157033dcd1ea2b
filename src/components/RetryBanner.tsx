import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { IconName } from '@/assets/svg';
import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import {
  colors,
  radii,
  sizes,
  spacing,
  LIMITED_FONT_SCALE,
} from '@/style/theme';

interface RetryBannerProps {
  icon: IconName;
  title: string;
  message: string;
  isRetrying: boolean;
  onRetry: () => void;
  style?: StyleProp<ViewStyle>;
}

function RetryBanner({
  icon,
  title,
  message,
  isRetrying,
  onRetry,
  style,
}: RetryBannerProps): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.banner, style]}>
      {!isTextLarge && (
        <View style={styles.icon}>
          <Icon name={icon} color="white" />
        </View>
      )}
      <View accessible aria-live="polite" style={styles.text}>
        <AppText
          variant="label"
          color="white"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color="white"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {message}
        </AppText>
      </View>
      <Touchable
        aria-label={t('common.retry')}
        disabled={isRetrying}
        onPress={() => onRetry()}
        style={styles.retry}>
        {isRetrying ? (
          <ActivityIndicator aria-hidden color={colors.note} />
        ) : (
          <AppText
            variant="label"
            color="note"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {t('common.retry')}
          </AppText>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.ink,
  },
  icon: { marginRight: spacing.md },
  text: { flex: 1, paddingVertical: spacing.sm },
  retry: {
    minWidth: 68,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});

export default RetryBanner;
