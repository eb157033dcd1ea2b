import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { UserSummary } from '@contract/common';
import { colors, fonts, personalColors, radii } from '@/style/theme';
import { getInitials } from '@/utils/format';

const INITIALS_SIZE_RATIO = 0.36;

interface AvatarProps {
  user: Pick<UserSummary, 'displayName' | 'color' | 'avatarUrl'>;
  size?: number;
  /** A light disc with a white border, for use on the person's own color. */
  isOnHero?: boolean;
}

function Avatar({
  user,
  size = 48,
  isOnHero = false,
}: AvatarProps): ReactElement {
  const personalColor = personalColors[user.color];
  const discStyle = {
    width: size,
    height: size,
    backgroundColor: isOnHero ? colors.tint : personalColor,
  };
  const initialsStyle = {
    fontSize: size * INITIALS_SIZE_RATIO,
    color: isOnHero ? personalColor : colors.white,
  };

  return (
    <View
      aria-hidden
      style={[styles.disc, discStyle, isOnHero && styles.bordered]}>
      <Text
        allowFontScaling={false}
        style={[
          styles.initials,
          isOnHero && styles.heroInitials,
          initialsStyle,
        ]}>
        {getInitials(user.displayName)}
      </Text>
      {user.avatarUrl !== null && (
        <Image
          accessibilityLabel=""
          source={user.avatarUrl}
          recyclingKey={user.avatarUrl}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  bordered: { borderWidth: 2, borderColor: colors.white },
  initials: { fontFamily: fonts.medium },
  heroInitials: { fontFamily: fonts.bold },
});

export default Avatar;
