import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ConversationList from '@/components/chat/ConversationList';
import TeenInboxRows from '@/components/chat/TeenInboxRows';
import EmptyState from '@/components/EmptyState';
import IconButton from '@/components/IconButton';
import OfflineBanner from '@/components/OfflineBanner';
import Page from '@/components/Page';
import SearchField from '@/components/SearchField';
import TabHeader from '@/components/TabHeader';
import { useConversationSearch } from '@/hooks/chat';
import { spacing } from '@/style/theme';
import { LIMITS } from '@contract/limits';

function Messages(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const name = searchText.trim();
  const conversations = useConversationSearch(name);
  const onPressCompose = () => navigation.navigate('SearchPeople');

  return (
    <Page>
      <TabHeader
        title={t('app.tabs.Messages')}
        trailing={
          <IconButton
            icon="square-pen"
            variant="filled"
            label={t('chat.list.compose')}
            onPress={onPressCompose}
          />
        }
      />
      <SearchField
        label={t('chat.list.search')}
        value={searchText}
        maxLength={LIMITS.displayNameLength}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <OfflineBanner />
      <ConversationList
        query={conversations}
        header={name ? undefined : <TeenInboxRows />}
        empty={
          <EmptyState
            icon={name ? 'search' : 'message-circle'}
            message={
              name ? t('chat.list.noMatches', { name }) : t('chat.list.empty')
            }
            actionLabel={t('chat.list.findPeople')}
            onPressAction={onPressCompose}
          />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});

export default Messages;
