import { useState, type ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import ChildRow from '@/components/family/ChildRow';
import InvitationCard from '@/components/family/InvitationCard';
import InvitationSheet from '@/components/family/InvitationSheet';
import UnlinkButton from '@/components/family/UnlinkButton';
import ListRow from '@/components/ListRow';
import QueryContent from '@/components/QueryContent';
import ScrollPage from '@/components/ScrollPage';
import { useFamily, useSwitchProfile } from '@/hooks/family';
import { useDeleteChild, useOfferHandover } from '@/hooks/familyChanges';
import { useClosePage } from '@/hooks/useClosePage';
import { useConfirm } from '@/hooks/useConfirm';
import { selectIsActingAsChild, useSessionStore } from '@/stores/session';
import type { PageProps } from '@/type/navigation';
import { showToast } from '@/utils/toast';
import type { Family, FamilyChild } from '@contract/family';

type Navigation = PageProps<'FamilyMember'>['navigation'];

/** A guardian's view of one child or linked teen. */
function FamilyMember({ route }: PageProps<'FamilyMember'>): ReactElement {
  const { t } = useTranslation();
  const familyQuery = useFamily();
  return (
    <ScrollPage title={t('family.title')}>
      <QueryContent query={familyQuery}>
        {family => (
          <MemberDetails family={family} userId={route.params.userId} />
        )}
      </QueryContent>
    </ScrollPage>
  );
}

function MemberDetails({
  family,
  userId,
}: {
  family: Family;
  userId: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isActingAsChild = useSessionStore(selectIsActingAsChild);
  const switchProfile = useSwitchProfile();
  const child = family.children.find(({ id }) => id === userId);

  if (!child) {
    return (
      <EmptyState
        icon="users-round"
        message={t('family.member.gone')}
        actionLabel={t('common.back')}
        onPressAction={navigation.goBack}
      />
    );
  }
  const Actions = child.isManaged ? ManagedChildActions : LinkedTeenActions;
  return (
    <>
      <ChildRow child={child} />
      {family.invitations
        .filter(({ minor }) => minor.id === userId)
        .map(invitation => (
          <InvitationCard key={invitation.id} invitation={invitation} />
        ))}
      {isActingAsChild ? (
        <EmptyState
          isCompact
          message={t('family.member.guardianOnly')}
          actionLabel={t('family.member.switchToGuardian', {
            name: family.accountHolder.displayName,
          })}
          onPressAction={() => switchProfile.mutate(family.accountHolder.id)}
        />
      ) : (
        <Actions child={child} />
      )}
    </>
  );
}

function GuardianRows({ child }: { child: FamilyChild }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  return (
    <>
      <ListRow
        icon="id-card"
        title={t('family.member.profile')}
        onPress={() => navigation.navigate('UserProfile', { userId: child.id })}
      />
      <ListRow
        icon="calendar-days"
        title={t('family.member.events')}
        onPress={() => navigation.popTo('Tabs', { screen: 'MyEvents' })}
      />
      <ListRow
        icon="shield"
        title={t('settings.circle')}
        onPress={() => navigation.navigate('Circle', { minorId: child.id })}
      />
    </>
  );
}

function LinkedTeenActions({ child }: { child: FamilyChild }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closePage = useClosePage();
  return (
    <>
      <View>
        <GuardianRows child={child} />
        <ListRow
          icon="message-circle"
          title={t('family.member.conversations')}
          onPress={() =>
            navigation.navigate('TeenConversations', { minorId: child.id })
          }
        />
        <ListRow
          icon="link"
          title={t('family.member.resumeLink')}
          onPress={() =>
            navigation.navigate('ShareResume', { minorId: child.id })
          }
        />
      </View>
      <UnlinkButton
        person={child}
        message={t('family.unlink.teenMessage')}
        onUnlinked={closePage}
      />
    </>
  );
}

function ManagedChildActions({ child }: { child: FamilyChild }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const closePage = useClosePage();
  const confirm = useConfirm();
  const switchProfile = useSwitchProfile(() =>
    navigation.popTo('Tabs', { screen: 'Profile' }),
  );
  const deleteChild = useDeleteChild(child.id);
  const offerHandover = useOfferHandover(child.id);
  const [isHandoverOpen, setIsHandoverOpen] = useState(false);
  const name = child.displayName;

  const onPressDelete = async () => {
    const isConfirmed = await confirm({
      title: t('family.member.deleteTitle', { name }),
      message: t('family.member.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteChild.mutate(undefined, {
        onSuccess() {
          showToast(t('family.member.deleted'));
          closePage();
        },
      });
    }
  };

  return (
    <>
      <Button
        icon="arrow-left-right"
        label={t('family.member.switchTo')}
        isLoading={switchProfile.isPending}
        onPress={() => switchProfile.mutate(child.id)}
      />
      <View>
        <GuardianRows child={child} />
        {child.canHandOver && (
          <ListRow
            icon="user-check"
            title={t('family.handover.title')}
            onPress={() => setIsHandoverOpen(true)}
          />
        )}
      </View>
      <Button
        variant="dangerLink"
        icon="trash-2"
        label={t('family.member.delete')}
        isLoading={deleteChild.isPending}
        onPress={onPressDelete}
      />
      <InvitationSheet
        title={t('family.handover.title')}
        explanation={t('family.handover.explanation', { name })}
        emailLabel={t('family.handover.email')}
        isOpen={isHandoverOpen}
        onClose={() => setIsHandoverOpen(false)}
        onSend={offerHandover.mutateAsync}
      />
    </>
  );
}

export default FamilyMember;
