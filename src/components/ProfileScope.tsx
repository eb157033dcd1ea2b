import { Fragment, type PropsWithChildren, type ReactElement } from 'react';

import { selectActiveProfileId, useSessionStore } from '@/stores/session';

/** Remounts `children` on a profile switch, since a mounted query stays bound to its first cache. */
function ProfileScope({ children }: PropsWithChildren): ReactElement {
  const profileId = useSessionStore(selectActiveProfileId);
  return <Fragment key={profileId}>{children}</Fragment>;
}

/** A screen layout. Scoping screens and not navigators keeps the navigation state across a switch. */
export function renderInProfileScope({
  children,
}: PropsWithChildren): ReactElement {
  return <ProfileScope>{children}</ProfileScope>;
}

export default ProfileScope;
