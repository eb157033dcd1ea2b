import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BatterArt } from '@/assets/svg';
import AppText from '@/components/AppText';
import AuthLayout from '@/components/auth/AuthLayout';
import Button from '@/components/Button';
import InvitationCard from '@/components/family/InvitationCard';
import ListRow from '@/components/ListRow';
import Notice from '@/components/Notice';
import StepLabel from '@/components/onboarding/StepLabel';
import Polaroid from '@/components/Polaroid';
import Toggle from '@/components/Toggle';
import { useFinishOnboarding } from '@/hooks/onboarding';
import { useEditableSettings } from '@/hooks/settings';
import { useDevice } from '@/hooks/useDevice';
import { spacing } from '@/style/theme';
import type { PermissionStatus } from '@/type/device';
import type { FamilyInvitation } from '@contract/family';
import type { OwnUser } from '@contract/users';

interface AlertsStepProps {
  user: OwnUser;
  invitations: FamilyInvitation[];
}

/** Explains notifications before the system asks, then offers alerts by mail whatever the answer. */
function AlertsStep({ user, invitations }: AlertsStepProps): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  return (
    <AuthLayout
      title={t('onboarding.alerts.title')}
      header={<StepLabel step={2} />}
      actions={
        status ? (
          <MailOffer savedUser={user} isGranted={status === 'granted'} />
        ) : (
          <PermissionRequest onAnswer={setStatus} />
        )
      }>
      {invitations.map(invitation => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      <View aria-hidden style={styles.picture}>
        <Polaroid caption={t('onboarding.alerts.caption')} tilt={-3} hasClip>
          <BatterArt
            width="100%"
            height="100%"
            preserveAspectRatio="xMidYMid slice"
          />
        </Polaroid>
      </View>
      <View>
        <ListRow
          icon="map-pin"
          title={t('onboarding.alerts.nearby', { place: user.homePlace })}
        />
        <ListRow icon="calendar-sync" title={t('onboarding.alerts.changes')} />
        <ListRow
          icon="message-circle"
          title={t('onboarding.alerts.messages')}
          hasDivider={false}
        />
      </View>
    </AuthLayout>
  );
}

function PermissionRequest({
  onAnswer,
}: {
  onAnswer: (status: PermissionStatus) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  return (
    <>
      <AppText variant="small" color="muted" isCentered>
        {t('onboarding.alerts.explanation')}
      </AppText>
      <Button
        icon="bell-ring"
        label={t('onboarding.alerts.allow')}
        onPress={() => permissions.request('notifications').then(onAnswer)}
      />
      <Button
        variant="secondary"
        label={t('onboarding.alerts.skip')}
        onPress={() => onAnswer('denied')}
      />
    </>
  );
}

function MailOffer({
  savedUser,
  isGranted,
}: {
  savedUser: OwnUser;
  isGranted: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { user, saveSettings } = useEditableSettings(savedUser);
  const finishOnboarding = useFinishOnboarding(user.id);
  return (
    <>
      <Notice
        icon={isGranted ? 'bell-ring' : 'bell-off'}
        text={
          isGranted
            ? t('onboarding.alerts.granted')
            : t('onboarding.alerts.denied')
        }
      />
      <Toggle
        label={t('onboarding.alerts.mail')}
        hint={t('onboarding.alerts.mailHint')}
        value={user.mailNearby}
        onChange={mailNearby => saveSettings({ mailNearby })}
      />
      <Button
        label={t('onboarding.alerts.finish')}
        isLoading={
          finishOnboarding.isPending || user.mailNearby !== savedUser.mailNearby
        }
        onPress={finishOnboarding.mutate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', width: '62%', marginTop: spacing.sm },
});

export default AlertsStep;
