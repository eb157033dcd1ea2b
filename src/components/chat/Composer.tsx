import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import AppTextInput from '@/components/AppTextInput';
import IconButton from '@/components/IconButton';
import { useSendDraft } from '@/hooks/thread';
import { setDraft, useChatStore } from '@/stores/chat';
import { inputStyles } from '@/style/input';
import { spacing } from '@/style/theme';
import { LIMITS } from '@contract/limits';

function Composer({
  conversationId,
}: {
  conversationId: string;
}): ReactElement {
  const { t } = useTranslation();
  const draft = useChatStore(({ drafts }) => drafts[conversationId] ?? '');
  const sendDraft = useSendDraft(conversationId);
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = Array.from(draft.trim()).length;
  const isTooLong = characterCount > LIMITS.messageLength;

  return (
    <>
      {isTooLong && (
        <AppText role="alert" variant="small" color="red">
          {t('chat.composer.tooLong', {
            characterCount,
            limit: LIMITS.messageLength,
          })}
        </AppText>
      )}
      <View style={styles.row}>
        <View
          style={[
            inputStyles.box,
            styles.box,
            isFocused && inputStyles.focused,
            isTooLong && inputStyles.invalid,
          ]}>
          <AppTextInput
            multiline
            aria-label={t('chat.composer.label')}
            placeholder={t('chat.composer.placeholder')}
            value={draft}
            onChangeText={text => setDraft(conversationId, text)}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('chat.composer.send')}
          isDisabled={characterCount === 0 || isTooLong}
          onPress={sendDraft}
          style={styles.send}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  box: { flex: 1 },
  input: { maxHeight: 140, paddingTop: 10, paddingBottom: 10 },
  send: { marginBottom: 2 },
});

export default Composer;
