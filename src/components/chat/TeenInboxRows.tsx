import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '@/components/Avatar';
import ListRow from '@/components/ListRow';
import { useUnreadSummary } from '@/hooks/chat';
import { useFamily } from '@/hooks/family';
import { useSessionStore } from '@/stores/session';
import { sizes, spacing } from '@/style/theme';

/** A link to the conversations of each linked teen. Only the guardian's own profile reads them. */
function TeenInboxRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isActingAsChild = useSessionStore(
    session => session.activeChildId !== null,
  );
  const children = useFamily().data?.children ?? [];
  const countsByTeenId = useUnreadSummary().data?.countsByTeenId ?? {};
  const teens = isActingAsChild
    ? []
    : children.filter(child => !child.isManaged);

  return (
    <View>
      {teens.map(teen => {
        const count = countsByTeenId[teen.id] ?? 0;
        return (
          <ListRow
            key={teen.id}
            variant={count > 0 ? 'tint' : 'card'}
            leading={<Avatar user={teen} size={sizes.touchTarget} />}
            title={t('chat.teen.title', { name: teen.displayName })}
            subtitle={t('chat.teen.unread', { count })}
            onPress={() =>
              navigation.navigate('TeenConversations', { minorId: teen.id })
            }
            style={styles.row}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.gutter, marginTop: spacing.sm },
});

export default TeenInboxRows;
