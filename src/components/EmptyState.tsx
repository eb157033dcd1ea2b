import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DiamondArt, type IconName } from '@/assets/svg';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Icon from '@/components/Icon';
import Polaroid from '@/components/Polaroid';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { colors, radii, spacing } from '@/style/theme';

interface EmptyStateProps {
  message: string;
  actionLabel?: string;
  onPressAction?: () => void;
  /** Replaces the picture of the ballfield. */
  icon?: IconName;
  /** A dashed box without a picture, for a section of a page. */
  isCompact?: boolean;
}

/** One sentence and one button. */
function EmptyState({
  message,
  actionLabel,
  onPressAction,
  icon,
  isCompact = false,
}: EmptyStateProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <View
      style={[
        styles.container,
        isCompact ? styles.compact : styles.full,
        isTextLarge && styles.wide,
      ]}>
      {!isCompact && !isTextLarge && (
        <Polaroid tilt={-4} hasClip style={styles.polaroid}>
          <View aria-hidden style={styles.picture}>
            {icon ? (
              <Icon name={icon} size={44} color="deepGreen" />
            ) : (
              <DiamondArt width="84%" height="84%" />
            )}
          </View>
        </Polaroid>
      )}
      <AppText
        variant={isCompact ? 'small' : 'body'}
        color={isCompact ? 'muted' : 'ink'}
        isCentered>
        {message}
      </AppText>
      {actionLabel && onPressAction ? (
        <Button
          label={actionLabel}
          variant={isCompact ? 'tint' : 'primary'}
          isCompact={isCompact}
          onPress={onPressAction}
          style={styles.action}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  full: { flexGrow: 1, gap: spacing.lg, padding: spacing.xl },
  compact: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.rule,
    borderRadius: radii.row,
    backgroundColor: colors.white,
  },
  wide: { paddingHorizontal: spacing.sm },
  polaroid: { width: 136, paddingBottom: spacing.xl, marginBottom: spacing.sm },
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  action: { maxWidth: '100%', paddingHorizontal: spacing.xl },
});

export default EmptyState;
