import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
} from 'react-native';

import AppText from '@/components/AppText';
import { colors, radii, spacing } from '@/style/theme';

interface DialogProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
}

function Dialog({
  title,
  isOpen,
  onClose,
  children,
}: DialogProps): ReactElement {
  return (
    <Modal
      aria-label={title}
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          onAccessibilityEscape={onClose}
          style={styles.dialog}
          contentContainerStyle={styles.content}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 342,
    maxHeight: '80%',
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  content: { gap: spacing.md, padding: 20 },
});

export default Dialog;
