import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { IconName } from '@/assets/svg';
import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { colors, radii, sizes, spacing } from '@/style/theme';

interface ListRowProps {
  title: string;
  subtitle?: string;
  caption?: string;
  /** The current value of a setting, shown at the end of the row. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Rendered beside the pressable area, so it may hold buttons. */
  trailing?: ReactNode;
  onPress?: () => void;
  variant?: 'plain' | 'card' | 'tint';
  hasChevron?: boolean;
  hasDivider?: boolean;
  isDestructive?: boolean;
  style?: StyleProp<ViewStyle>;
}

function ListRow({
  title,
  subtitle,
  caption,
  value,
  icon,
  leading,
  trailing,
  onPress,
  variant = 'plain',
  hasChevron = Boolean(onPress) && !trailing,
  hasDivider = variant === 'plain',
  isDestructive = false,
  style,
}: ListRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const isStacked = isTextLarge && Boolean(trailing);
  const contentStyle = [styles.content, isStacked && styles.stackedContent];
  const valueText = value ? (
    <AppText
      variant="bodyStrong"
      color="deepGreen"
      style={!isTextLarge && styles.value}>
      {value}
    </AppText>
  ) : null;
  const content = (
    <>
      {icon ? (
        <Icon name={icon} color={isDestructive ? 'red' : 'deepGreen'} />
      ) : (
        leading
      )}
      <View style={styles.text}>
        <AppText
          variant={subtitle || caption ? 'bodyStrong' : 'body'}
          color={isDestructive ? 'red' : 'ink'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color={caption ? 'ink' : 'muted'}>
            {subtitle}
          </AppText>
        ) : null}
        {caption ? (
          <AppText variant="caption" color="muted">
            {caption}
          </AppText>
        ) : null}
        {isTextLarge && valueText}
      </View>
      {!isTextLarge && valueText}
      {hasChevron && <Icon name="chevron-right" size={18} color="muted" />}
    </>
  );

  return (
    <View
      style={[
        styles.row,
        variant !== 'plain' && [
          styles.filled,
          { backgroundColor: colors[variant] },
        ],
        isStacked && styles.stacked,
        hasDivider && styles.divider,
        style,
      ]}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  filled: { paddingHorizontal: spacing.md, borderRadius: radii.row },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  content: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  stacked: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingBottom: spacing.sm,
  },
  stackedContent: { minWidth: '100%', paddingBottom: 0 },
  text: { flex: 1 },
  value: { maxWidth: '55%', textAlign: 'right' },
});

export default ListRow;
