import type { ReactElement } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import AppText from '@/components/AppText';
import Avatar from '@/components/Avatar';
import Badge from '@/components/Badge';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import {
  useChildUnreadCounts,
  useFamilyProfiles,
  useSwitchProfile,
} from '@/hooks/family';
import { selectActiveProfileId, useSessionStore } from '@/stores/session';
import { colors, personalColors, radii, spacing } from '@/style/theme';
import type { UserSummary } from '@contract/common';

const MIN_TILE_WIDTH = 80;

/** Renders nothing for an account that manages no child. */
function ProfileSwitcher({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation();
  const profiles = useFamilyProfiles();
  const isFocused = useIsFocused();
  const hasChildren = profiles.length > 1;
  const unreadCounts = useChildUnreadCounts(hasChildren && isFocused);
  if (!hasChildren) {
    return null;
  }
  return (
    <View
      role="radiogroup"
      aria-label={t('family.switchProfile')}
      style={[styles.grid, style]}>
      {profiles.map(profile => (
        <ProfileTile
          key={profile.id}
          profile={profile}
          unreadCount={unreadCounts[profile.id] ?? 0}
        />
      ))}
    </View>
  );
}

interface ProfileTileProps {
  profile: UserSummary;
  unreadCount: number;
}

function ProfileTile({ profile, unreadCount }: ProfileTileProps): ReactElement {
  const { t } = useTranslation();
  const isActive = useSessionStore(selectActiveProfileId) === profile.id;
  const switchProfile = useSwitchProfile();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const name = profile.displayName;
  const color = personalColors[profile.color];

  return (
    <Touchable
      role="radio"
      aria-checked={isActive}
      aria-label={
        unreadCount > 0
          ? t('family.profileWithUnread', { name, unreadCount })
          : name
      }
      onPress={() => switchProfile.mutate(profile.id)}
      style={[
        styles.tile,
        { flexBasis, borderColor: color },
        isActive && { backgroundColor: color },
      ]}>
      <Avatar user={profile} size={40} isOnHero={isActive} />
      <AppText
        variant="captionStrong"
        color={isActive ? 'white' : 'ink'}
        numberOfLines={2}
        isCentered>
        {name}
      </AppText>
      <View style={styles.status}>
        {isActive && <Icon name="check" size={16} color="white" />}
        {switchProfile.isPending && !isActive && (
          <ActivityIndicator aria-hidden color={color} />
        )}
      </View>
      <Badge count={unreadCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1.5,
    borderRadius: radii.button,
    backgroundColor: colors.white,
  },
  status: { position: 'absolute', top: spacing.xs, left: spacing.xs },
  badge: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});

export default ProfileSwitcher;
