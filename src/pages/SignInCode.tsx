import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import AppText from '@/components/AppText';
import AuthLayout from '@/components/auth/AuthLayout';
import BackButton from '@/components/BackButton';
import Button from '@/components/Button';
import Note from '@/components/Note';
import TextField from '@/components/TextField';
import { useRequestCode, useSignIn } from '@/hooks/account';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { spacing } from '@/style/theme';
import type { AuthPageProps } from '@/type/navigation/auth';
import { showToast } from '@/utils/toast';
import {
  codeVerificationSchema,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_MINUTES,
  signInCodeSchema,
} from '@contract/auth';

function SignInCode({
  route: { params },
}: AuthPageProps<'SignInCode'>): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const requestCode = useRequestCode();
  const form = useSchemaForm({
    schema: codeVerificationSchema,
    initialValues: { email: params.email, code: '' },
    onSubmit: verification => signIn.mutateAsync(verification),
  });

  const isCodeComplete = v.is(signInCodeSchema, form.values.code);
  const submitCode = useEffectEvent(form.submit);
  useEffect(() => {
    if (isCodeComplete) {
      submitCode();
    }
  }, [isCodeComplete]);

  const onPressResend = () =>
    requestCode.mutate(params, {
      onSuccess() {
        form.reset();
        showToast(t('auth.code.resent'));
      },
    });

  return (
    <AuthLayout
      title={t('auth.code.title')}
      header={<BackButton />}
      actions={
        <Button
          label={t('auth.code.submit')}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }>
      <View accessible>
        <AppText>
          {t('auth.code.sentTo', { length: SIGN_IN_CODE_LENGTH })}
        </AppText>
        <AppText variant="bodyStrong">{params.email}</AppText>
      </View>
      <TextField
        {...form.getTextProps('code')}
        error={form.errors.code ?? form.formError}
        label={t('auth.code.label')}
        hint={t('auth.code.hint', { minutes: SIGN_IN_CODE_MINUTES })}
        icon="lock"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
      />
      <Button
        variant="tint"
        icon="refresh-cw"
        isCompact
        label={t('auth.code.resend')}
        isLoading={requestCode.isPending}
        onPress={onPressResend}
        style={styles.resend}
      />
      <Note text={t('auth.code.note')} style={styles.note} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  resend: { alignSelf: 'flex-start' },
  note: {
    alignSelf: 'flex-end',
    maxWidth: '42%',
    minHeight: 96,
    margin: spacing.lg,
  },
});

export default SignInCode;
