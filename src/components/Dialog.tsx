import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import AppText from '@/components/AppText';
import FontScaleLimit from '@/components/FontScaleLimit';
import { colors, radii, spacing } from '@/style/theme';

const PADDING = 20;

interface DialogProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Buttons that stay in view while `children` scroll. */
  actions: ReactNode;
  children: ReactNode;
}

function Dialog({
  title,
  isOpen,
  onClose,
  actions,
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
        <View onAccessibilityEscape={onClose} style={styles.dialog}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.content}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <FontScaleLimit>{actions}</FontScaleLimit>
          </View>
        </View>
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
    width: '100%',
    maxWidth: 342,
    maxHeight: '80%',
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, padding: PADDING, paddingBottom: 0 },
  actions: { padding: PADDING, paddingTop: spacing.md },
});

export default Dialog;
