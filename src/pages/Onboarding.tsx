import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AuthLayout from '@/components/auth/AuthLayout';
import InvitationCard from '@/components/family/InvitationCard';
import AlertsStep from '@/components/onboarding/AlertsStep';
import ChangeEmailButton from '@/components/onboarding/ChangeEmailButton';
import ProfileStep from '@/components/onboarding/ProfileStep';
import StepLabel from '@/components/onboarding/StepLabel';
import QueryFallback from '@/components/QueryFallback';
import { useOnboardedUser, useReceivedInvitations } from '@/hooks/onboarding';

function Onboarding(): ReactElement {
  const { t } = useTranslation();
  const userQuery = useOnboardedUser();
  const invitationsQuery = useReceivedInvitations();
  const user = userQuery.data;
  const invitations = invitationsQuery.data;

  if (user === undefined || invitations === undefined) {
    return (
      <AuthLayout
        title={t('onboarding.title')}
        header={<StepLabel step={1} />}
        actions={<ChangeEmailButton />}>
        <QueryFallback
          query={user === undefined ? userQuery : invitationsQuery}
        />
      </AuthLayout>
    );
  }

  const guardianInvitations = invitations.filter(
    ({ kind }) => kind === 'guardian',
  );
  const handover = invitations.find(({ kind }) => kind === 'handover');
  if (user) {
    return <AlertsStep user={user} invitations={guardianInvitations} />;
  }
  if (handover) {
    return (
      <AuthLayout
        title={t('onboarding.handoverTitle')}
        header={<StepLabel step={1} />}
        actions={<ChangeEmailButton />}>
        <InvitationCard invitation={handover} />
      </AuthLayout>
    );
  }
  return <ProfileStep guardianInvitation={guardianInvitations[0]} />;
}

export default Onboarding;
