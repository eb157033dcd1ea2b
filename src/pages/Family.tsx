import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ChildrenSection from '@/components/family/ChildrenSection';
import GuardiansSection from '@/components/family/GuardiansSection';
import InvitationCard from '@/components/family/InvitationCard';
import QueryContent from '@/components/QueryContent';
import ScrollPage from '@/components/ScrollPage';
import { useFamily } from '@/hooks/family';

function Family(): ReactElement {
  const { t } = useTranslation();
  const familyQuery = useFamily({ refetchOnMount: 'always' });
  return (
    <ScrollPage title={t('family.title')}>
      <QueryContent query={familyQuery}>
        {family => (
          <>
            {family.invitations.map(invitation => (
              <InvitationCard key={invitation.id} invitation={invitation} />
            ))}
            {(family.canAddChild || family.children.length > 0) && (
              <ChildrenSection family={family} />
            )}
            {(family.canInviteGuardian || family.guardians.length > 0) && (
              <GuardiansSection family={family} />
            )}
          </>
        )}
      </QueryContent>
    </ScrollPage>
  );
}

export default Family;
