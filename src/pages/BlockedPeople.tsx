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
import { useBlockedUsers, useUnblockUser } from '@/hooks/safety';
import { useConfirm } from '@/hooks/useConfirm';
import { spacing } from '@/style/theme';
import type { UserSummary } from '@contract/common';

function BlockedPeople(): ReactElement {
  const { t } = useTranslation();
  const blockedUsers = useBlockedUsers();
  return (
    <Page>
      <PageHeader title={t('safety.blocked.title')} />
      <OfflineBanner />
      <PagedList
        query={blockedUsers}
        ListHeaderComponent={
          <Notice
            text={t('safety.blocked.explanation')}
            style={styles.notice}
          />
        }
        empty={<EmptyState icon="ban" message={t('safety.blocked.empty')} />}
        renderItem={({ item }) => <BlockedRow user={item} />}
        contentContainerStyle={styles.content}
      />
    </Page>
  );
}

function BlockedRow({ user }: { user: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { mutate: unblockUser, isPending } = useUnblockUser();
  const name = user.displayName;

  const onPressUnblock = async () => {
    const isConfirmed = await confirm({
      title: t('safety.unblock.title', { name }),
      message: t('safety.unblock.message'),
      confirmLabel: t('safety.unblock.action'),
    });
    if (isConfirmed) {
      unblockUser(user.id);
    }
  };

  return (
    <ListRow
      leading={<Avatar user={user} />}
      title={name}
      subtitle={t(`labels.role.${user.role}`)}
      trailing={
        <Button
          label={t('safety.unblock.action')}
          aria-label={t('safety.unblock.actionFor', { name })}
          variant="secondary"
          isCompact
          isLoading={isPending}
          onPress={onPressUnblock}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  notice: { marginTop: spacing.md, marginBottom: spacing.xs },
});

export default BlockedPeople;
