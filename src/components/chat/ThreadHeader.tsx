import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Avatar from '@/components/Avatar';
import BackButton from '@/components/BackButton';
import Icon from '@/components/Icon';
import ReportButton from '@/components/safety/ReportButton';
import SafetyMenu from '@/components/safety/SafetyMenu';
import Touchable from '@/components/Touchable';
import { colors, sizes, spacing, LIMITED_FONT_SCALE } from '@/style/theme';
import type { Conversation } from '@contract/chat';
import { joinDetails } from '@contract/formatting';

const AVATAR_SIZE = 40;

function ThreadHeader({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { other, otherHomePlace, supervisedMemberIds } = conversation;

  return (
    <>
      <View style={styles.header}>
        <BackButton />
        <Touchable
          accessibilityHint={t('chat.thread.profileHint')}
          onPress={() =>
            navigation.navigate('UserProfile', { userId: other.id })
          }
          style={styles.person}>
          <Avatar user={other} size={AVATAR_SIZE} />
          <View style={styles.text}>
            <AppText
              role="heading"
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
              {other.displayName}
            </AppText>
            <AppText
              variant="caption"
              color="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
              {joinDetails([t(`labels.role.${other.role}`), otherHomePlace])}
            </AppText>
          </View>
        </Touchable>
        {/* A linked guardian's block would not cover the teen, so it is not offered here. */}
        {conversation.viewerRole === 'guardian' ? (
          <ReportButton targetKind="profile" targetId={other.id} />
        ) : (
          <SafetyMenu
            userId={other.id}
            name={other.displayName}
            reportHint={t('chat.thread.reportHint')}
          />
        )}
      </View>
      {supervisedMemberIds.length > 0 && (
        <GuardianBanner conversation={conversation} />
      )}
    </>
  );
}

function GuardianBanner({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation();
  const { owner, other, viewerRole, supervisedMemberIds } = conversation;
  const minor = supervisedMemberIds[0] === owner.id ? owner : other;

  let text = t('chat.guardian.ofMember', { name: minor.displayName });
  if (supervisedMemberIds.length > 1) {
    text = t('chat.guardian.ofBoth');
  } else if (minor === owner && viewerRole === 'member') {
    text = t('chat.guardian.ofViewer');
  }

  return (
    <View accessible style={styles.banner}>
      <Icon name="eye" size={16} color="deepGreen" />
      <AppText
        variant="captionStrong"
        color="deepGreen"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.bannerText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  person: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  text: { flex: 1 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
    backgroundColor: colors.tint,
  },
  bannerText: { flexShrink: 1 },
});

export default ThreadHeader;
