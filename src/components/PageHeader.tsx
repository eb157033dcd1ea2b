import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import BackButton from '@/components/BackButton';
import { colors, sizes, spacing, LIMITED_FONT_SCALE } from '@/style/theme';

interface PageHeaderProps {
  title: string;
  hasBackButton?: boolean;
  onPressBack?: () => void;
  trailing?: ReactNode;
}

/** The centered title over a rule, for pages in the stack. */
function PageHeader({
  title,
  hasBackButton = true,
  onPressBack,
  trailing,
}: PageHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {hasBackButton && <BackButton onPress={onPressBack} />}
      </View>
      <AppText
        role="heading"
        variant="heading"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.title}>
        {title}
      </AppText>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.ink,
  },
  side: { minWidth: sizes.touchTarget, flexDirection: 'row' },
  trailing: { justifyContent: 'flex-end' },
  title: { flex: 1, marginVertical: spacing.xs },
});

export default PageHeader;
