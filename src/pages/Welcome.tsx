import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LogoArt } from '@/assets/svg';
import AppText from '@/components/AppText';
import WelcomeCollage from '@/components/auth/WelcomeCollage';
import Button from '@/components/Button';
import EmailField from '@/components/EmailField';
import OfflineBanner from '@/components/OfflineBanner';
import Page from '@/components/Page';
import { openPolicyPage, POLICY_PAGES, useRequestCode } from '@/hooks/account';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { colors, radii, spacing } from '@/style/theme';
import type { AuthPageProps, SignInMode } from '@/type/navigation/auth';
import { codeRequestSchema } from '@contract/auth';

function Welcome({ navigation }: AuthPageProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const [mode, setMode] = useState<SignInMode>('signup');
  const requestCode = useRequestCode({ hasInlineError: true });
  const form = useSchemaForm({
    schema: codeRequestSchema,
    initialValues: { email: '' },
    async onSubmit({ email }) {
      await requestCode.mutateAsync({ mode, email });
      navigation.navigate('SignInCode', { mode, email });
    },
  });

  const submitEmail = (nextMode: SignInMode) => {
    setMode(nextMode);
    form.submit();
  };

  return (
    <Page background="welcome">
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <OfflineBanner />
        <View style={styles.brand}>
          {!isKeyboardOpen && <LogoArt aria-hidden width={84} height={84} />}
          <AppText
            role="heading"
            variant="display"

            style={styles.name}>
            {t('app.name')}
          </AppText>
          <AppText isCentered>{t('auth.welcome.tagline')}</AppText>
        </View>
        <WelcomeCollage />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.form}>
            <EmailField
              {...form.getTextProps('email')}
              error={form.errors.email ?? form.formError}
              label={t('auth.email')}
              placeholder={t('auth.emailPlaceholder')}
              autoComplete="email"
              onSubmitEditing={form.submit}
            />
            <Button
              label={t('auth.welcome.signUp')}
              isLoading={form.isSubmitting && mode === 'signup'}
              onPress={() => submitEmail('signup')}
            />
            <Button
              variant="secondary"
              label={t('auth.welcome.signIn')}
              isLoading={form.isSubmitting && mode === 'login'}
              onPress={() => submitEmail('login')}
            />
          </View>
          <View style={styles.links}>
            {POLICY_PAGES.map(page => (
              <Button
                key={page}
                role="link"
                variant="link"
                isCompact
                label={t(`auth.welcome.links.${page}`)}
                onPress={() => openPolicyPage(page)}
              />
            ))}
          </View>
        </View>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  brand: {
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  name: { marginTop: spacing.xs, textTransform: 'uppercase' },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.white,
  },
  form: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});

export default Welcome;
