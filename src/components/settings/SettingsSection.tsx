import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { spacing } from '@/style/theme';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

function SettingsSection({
  title,
  children,
}: SettingsSectionProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.section, !isTextLarge && styles.inset]}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.sm },
  inset: { paddingHorizontal: spacing.lg },
});

export default SettingsSection;
