import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import BackButton from '@/components/BackButton';
import FontScaleLimit from '@/components/FontScaleLimit';
import { colors, sizes, spacing } from '@/style/theme';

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
  const sideStyle = (hasBackButton || Boolean(trailing)) && styles.side;
  return (
    <View style={styles.header}>
      <FontScaleLimit>
        <View style={sideStyle}>
          {hasBackButton && <BackButton onPress={onPressBack} />}
        </View>
        <AppText
          role="heading"
          variant="heading"
          isCentered
          numberOfLines={2}
          style={styles.title}>
          {title}
        </AppText>
        <View style={[sideStyle, styles.trailing]}>{trailing}</View>
      </FontScaleLimit>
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
