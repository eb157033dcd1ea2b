import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import BackButton from '@/components/BackButton';
import MessageButton from '@/components/chat/MessageButton';
import FieldRow from '@/components/FieldRow';
import InviteButton from '@/components/hosting/InviteButton';
import FollowButton from '@/components/people/FollowButton';
import OwnProfileActions from '@/components/people/OwnProfileActions';
import ProfileHero from '@/components/people/ProfileHero';
import QueryPage from '@/components/QueryPage';
import ResumeView from '@/components/resume/ResumeView';
import SafetyMenu from '@/components/safety/SafetyMenu';
import { useResume } from '@/hooks/resume';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import type { PageProps } from '@/type/navigation';
import type { Profile } from '@contract/people';
import type { Resume } from '@contract/resume';

function UserProfile({ route }: PageProps<'UserProfile'>): ReactElement {
  const { t } = useTranslation();
  const query = useResume(route.params.userId);
  useRefetchOnFocus(query);
  return (
    <QueryPage title={t('people.profile.title')} query={query}>
      {resume => <LoadedProfile resume={resume} />}
    </QueryPage>
  );
}

function LoadedProfile({ resume }: { resume: Resume }): ReactElement {
  const { profile } = resume;
  const toolbar = (
    <>
      <BackButton color="white" />
      {!profile.isSelf && (
        <SafetyMenu
          userId={profile.id}
          name={profile.displayName}
          color="white"
        />
      )}
    </>
  );
  return (
    <ResumeView
      resume={resume}
      hero={<ProfileHero profile={profile} toolbar={toolbar} />}
      actions={
        profile.isSelf ? (
          <OwnProfileActions profile={profile} />
        ) : (
          <VisitorActions profile={profile} />
        )
      }
    />
  );
}

function VisitorActions({ profile }: { profile: Profile }): ReactElement {
  return (
    <>
      <FieldRow minColumnWidth={110}>
        {(profile.canFollow || profile.isFollowing) && (
          <FollowButton person={profile} />
        )}
        <MessageButton userId={profile.id} name={profile.displayName} />
      </FieldRow>
      <InviteButton userId={profile.id} name={profile.displayName} />
    </>
  );
}

export default UserProfile;
