import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import MessageList from '@/components/chat/MessageList';
import ThreadFooter from '@/components/chat/ThreadFooter';
import ThreadHeader from '@/components/chat/ThreadHeader';
import OfflineBanner from '@/components/OfflineBanner';
import Page from '@/components/Page';
import PageHeader from '@/components/PageHeader';
import QueryFallback from '@/components/QueryFallback';
import { useConversation } from '@/hooks/chat';
import type { PageProps } from '@/type/navigation';
import { isUnavailableError } from '@/utils/requestError';

function Thread({ route }: PageProps<'Thread'>): ReactElement {
  const { t } = useTranslation();
  const query = useConversation(route.params.conversationId);
  const conversation = query.data;

  if (!conversation || isUnavailableError(query.error)) {
    return (
      <Page>
        <PageHeader title={t('app.tabs.Messages')} />
        <OfflineBanner />
        <QueryFallback query={query} />
      </Page>
    );
  }
  return (
    <Page key={conversation.id}>
      <ThreadHeader conversation={conversation} />
      <OfflineBanner />
      <MessageList conversation={conversation} />
      <ThreadFooter conversation={conversation} />
    </Page>
  );
}

export default Thread;
