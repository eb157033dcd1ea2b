import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import ActionBar from '@/components/ActionBar';
import Button from '@/components/Button';
import Notice from '@/components/Notice';
import Page from '@/components/Page';
import PageHeader from '@/components/PageHeader';
import { spacing } from '@/style/theme';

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

  return (
    <Page>
      <PageHeader title={title} hasBackButton={false} />
      <ScrollView keyboardShouldPersistTaps="handled">
        <View style={styles.fields}>{children}</View>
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
            onPress={onSubmit}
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
  button: { flex: 1 },
});

export default FormPage;
