import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import ActionBar from '@/components/ActionBar';
import Button from '@/components/Button';
import Notice from '@/components/Notice';
import OfflineBanner from '@/components/OfflineBanner';
import Page from '@/components/Page';
import PageHeader from '@/components/PageHeader';
import { ErrorScrollContext, useErrorScroll } from '@/hooks/useErrorScroll';
import { spacing } from '@/style/theme';

export const FormScrollContext = createContext<RefObject<ScrollView | null>>({
  current: null,
});

interface FormPageProps {
  title: string;
  onSubmit: () => void;
  submitLabel?: string;
  isSubmitting?: boolean;
  isSubmitDisabled?: boolean;
  /** Replaces going back in the stack. */
  onCancel?: () => void;
  cancelLabel?: string;
  /** An error of the whole form, shown above the buttons. */
  error?: string;
  children: ReactNode;
}

/** A title, scrolling fields, and Cancel and Save buttons that stay above the keyboard. */
function FormPage({
  title,
  onSubmit,
  submitLabel,
  isSubmitting,
  isSubmitDisabled,
  onCancel,
  cancelLabel,
  error,
  children,
}: FormPageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { scrollViewRef, contentRef, scrollToField, requestErrorScroll } =
    useErrorScroll();

  const onPressSubmit = () => {
    Keyboard.dismiss();
    requestErrorScroll();
    onSubmit();
  };

  return (
    <Page>
      <PageHeader title={title} hasBackButton={false} />
      <OfflineBanner />
      <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
        <View ref={contentRef} style={styles.fields}>
          <ErrorScrollContext value={scrollToField}>
            <FormScrollContext value={scrollViewRef}>
              {children}
            </FormScrollContext>
          </ErrorScrollContext>
        </View>
      </ScrollView>
      <ActionBar>
        {error ? <Notice tone="error" text={error} /> : null}
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel ?? navigation.goBack}
            style={styles.button}
          />
          <Button
            label={submitLabel ?? t('common.save')}
            isLoading={isSubmitting}
            isDisabled={isSubmitDisabled}
            onPress={onPressSubmit}
            style={styles.button}
          />
        </View>
      </ActionBar>
    </Page>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, padding: spacing.gutter },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1, paddingHorizontal: 0 },
});

export default FormPage;
