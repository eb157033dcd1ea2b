import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import AppText from '@/components/AppText';
import Avatar from '@/components/Avatar';
import Hero from '@/components/Hero';
import Touchable from '@/components/Touchable';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { sizes, spacing } from '@/style/theme';
import type { StackParams } from '@/type/navigation';
import { describeProfile } from '@/utils/profileText';
import type { FollowListName, Profile } from '@contract/people';

const AVATAR_SIZE = 72;
const CARD_OVERLAP = 54;
/** A longer name is set smaller. */
const MAX_LARGE_NAME_LENGTH = 24;

interface ProfileHeroProps {
  profile: Profile;
  /** A row of buttons above the name. */
  toolbar?: ReactNode;
  /** A button beside the name. */
  trailing?: ReactNode;
}

function ProfileHero({
  profile,
  toolbar,
  trailing,
}: ProfileHeroProps): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const isLongName = profile.displayName.length > MAX_LARGE_NAME_LENGTH;

  return (
    <Hero color={profile.color} overlap={CARD_OVERLAP}>
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <View style={[styles.identity, !isTextLarge && styles.identityRow]}>
        <Avatar user={profile} size={AVATAR_SIZE} isOnHero />
        <View style={!isTextLarge && styles.details}>
          <View style={styles.nameRow}>
            <AppText
              role="heading"
              variant={isLongName ? 'heading' : 'title'}
              color="white"
              style={styles.name}>
              {profile.displayName}
            </AppText>
            {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
          </View>
          <AppText variant="small" color="white">
            {describeProfile(t, profile)}
          </AppText>
          <View style={styles.counts}>
            <FollowCount
              profile={profile}
              list="followers"
              count={profile.followerCount}
            />
            <FollowCount
              profile={profile}
              list="following"
              count={profile.followingCount}
            />
          </View>
        </View>
      </View>
    </Hero>
  );
}

interface FollowCountProps {
  profile: Profile;
  list: FollowListName;
  count: number;
}

function FollowCount({ profile, list, count }: FollowCountProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<StackParams>>();
  const label = (
    <AppText variant="small" color="white">
      <AppText variant="heading" color="white">
        {count.toLocaleString('en-US')}
      </AppText>{' '}
      {t(`people.counts.${list}`, { count })}
    </AppText>
  );

  if (!profile.canViewPrivateDetails) {
    return <View style={styles.count}>{label}</View>;
  }
  return (
    <Touchable
      onPress={() =>
        navigation.push('FollowList', { userId: profile.id, list })
      }
      style={styles.count}>
      {label}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    marginRight: -spacing.sm,
  },
  identity: {
    gap: spacing.md,
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
  },
  identityRow: { flexDirection: 'row', alignItems: 'flex-start' },
  details: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'flex-start' },
  name: { flex: 1 },
  trailing: { marginVertical: -spacing.xs, marginRight: -spacing.sm },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  count: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});

export default ProfileHero;
