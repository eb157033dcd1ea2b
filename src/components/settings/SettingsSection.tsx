import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import { spacing } from '@/style/theme';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

function SettingsSection({
  title,
  children,
}: SettingsSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});

export default SettingsSection;
