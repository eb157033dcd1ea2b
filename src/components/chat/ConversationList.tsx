import type { ReactElement } from 'react';
import type { ListRenderItemInfo } from 'react-native';

import ConversationRow from '@/components/chat/ConversationRow';
import PagedList from '@/components/PagedList';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import type { Conversation } from '@contract/chat';

interface ConversationListProps {
  query: PagedQuery<Conversation>;
  empty: ReactElement;
  header?: ReactElement;
}

function ConversationList({
  query,
  empty,
  header,
}: ConversationListProps): ReactElement {
  return (
    <PagedList
      query={query}
      empty={empty}
      ListHeaderComponent={header}
      renderItem={renderRow}
      keyboardDismissMode="on-drag"
    />
  );
}

function renderRow({ item }: ListRenderItemInfo<Conversation>): ReactElement {
  return <ConversationRow conversation={item} />;
}

export default ConversationList;
