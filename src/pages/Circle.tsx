import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Avatar from '@/components/Avatar';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import ListRow from '@/components/ListRow';
import Notice from '@/components/Notice';
import OfflineBanner from '@/components/OfflineBanner';
import Page from '@/components/Page';
import PagedList from '@/components/PagedList';
import PageHeader from '@/components/PageHeader';
import { useCircle, useRemoveCircleMember } from '@/hooks/safety';
import { useConfirm } from '@/hooks/useConfirm';
import { spacing } from '@/style/theme';
import type { PageProps } from '@/type/navigation';
import { joinDetails } from '@contract/formatting';
import type { CircleMember } from '@contract/safety';

function Circle({ route }: PageProps<'Circle'>): ReactElement {
  const { t } = useTranslation();
  const minorId = route.params?.minorId;
  const circle = useCircle(minorId);
  const audience = minorId ? 'guardian' : 'minor';

  return (
    <Page>
      <PageHeader title={t(`safety.circle.title.${audience}`)} />
      <OfflineBanner />
      <PagedList
        query={circle}
        ListHeaderComponent={
          <Notice
            icon="shield"
            text={t(`safety.circle.explanation.${audience}`)}
            style={styles.notice}
          />
        }
        empty={
          <EmptyState icon="users-round" message={t('safety.circle.empty')} />
        }
        renderItem={({ item }) => <MemberRow member={item} minorId={minorId} />}
        contentContainerStyle={styles.content}
      />
    </Page>
  );
}

function MemberRow({
  member,
  minorId,
}: {
  member: CircleMember;
  minorId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { mutate: removeMember, isPending } = useRemoveCircleMember(minorId);
  const name = member.displayName;

  const onPressRemove = async () => {
    const isConfirmed = await confirm({
      title: t('safety.circle.remove.title', { name }),
      message: t('safety.circle.remove.message'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removeMember(member.id);
    }
  };

  return (
    <ListRow
      leading={<Avatar user={member} />}
      title={name}
      subtitle={joinDetails(
        member.reasons.map(reason => t(`safety.circle.reason.${reason}`)),
      )}
      onPress={() => navigation.navigate('UserProfile', { userId: member.id })}
      trailing={
        !member.reasons.includes('guardian') && (
          <Button
            label={t('common.remove')}
            aria-label={t('safety.circle.remove.actionFor', { name })}
            variant="secondary"
            isCompact
            isLoading={isPending}
            onPress={onPressRemove}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  notice: { marginTop: spacing.md, marginBottom: spacing.xs },
});

export default Circle;
