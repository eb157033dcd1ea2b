import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ConversationList from '@/components/chat/ConversationList';
import EmptyState from '@/components/EmptyState';
import Notice from '@/components/Notice';
import OfflineBanner from '@/components/OfflineBanner';
import Page from '@/components/Page';
import PageHeader from '@/components/PageHeader';
import { useConversations } from '@/hooks/chat';
import { spacing } from '@/style/theme';
import type { PageProps } from '@/type/navigation';

function TeenConversations({
  route,
}: PageProps<'TeenConversations'>): ReactElement {
  const { t } = useTranslation();
  const conversations = useConversations({ ownerId: route.params.minorId });
  const name = conversations.items[0]?.owner.displayName;

  return (
    <Page>
      <PageHeader
        title={name ? t('chat.teen.title', { name }) : t('app.tabs.Messages')}
      />
      <OfflineBanner />
      <ConversationList
        query={conversations}
        header={
          <Notice
            icon="eye"
            text={t('chat.teen.explanation')}
            style={styles.notice}
          />
        }
        empty={
          <EmptyState icon="message-circle" message={t('chat.teen.empty')} />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
});

export default TeenConversations;
