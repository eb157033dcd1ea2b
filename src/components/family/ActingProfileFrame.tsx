import {
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import AppText from '@/components/AppText';
import ProfileSwitcher from '@/components/family/ProfileSwitcher';
import Icon from '@/components/Icon';
import Sheet from '@/components/Sheet';
import Touchable from '@/components/Touchable';
import { useFamilyProfiles } from '@/hooks/family';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import {
  selectActiveProfileId,
  subscribeToProfileChange,
  useSessionStore,
} from '@/stores/session';
import { personalColors, sizes, spacing } from '@/style/theme';
import type { UserSummary } from '@contract/common';

const BAR_HEIGHT = 30;
const MAX_FONT_SCALE = 1.3;

interface ActingProfileFrameProps extends PropsWithChildren {
  /** False while a switch would discard what is open, such as a form. */
  canSwitch: boolean;
}

/** In a family, names the acting profile above every page. Pages treat the bar as part of the top inset. */
function ActingProfileFrame({
  canSwitch,
  children,
}: ActingProfileFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const profiles = useFamilyProfiles();
  const activeProfileId = useSessionStore(selectActiveProfileId);
  const profile =
    profiles.length > 1
      ? profiles.find(({ id }) => id === activeProfileId)
      : undefined;
  const top = profile
    ? Math.max(insets.top + BAR_HEIGHT, sizes.touchTarget)
    : insets.top;
  const pageInsets = useMemo(() => ({ ...insets, top }), [insets, top]);

  return (
    <>
      <SafeAreaInsetsContext value={pageInsets}>
        {children}
      </SafeAreaInsetsContext>
      {profile && (
        <ActingProfileBar
          profile={profile}
          height={top}
          canSwitch={canSwitch}
        />
      )}
    </>
  );
}

interface ActingProfileBarProps {
  profile: UserSummary;
  height: number;
  canSwitch: boolean;
}

function ActingProfileBar({
  profile,
  height,
  canSwitch,
}: ActingProfileBarProps): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useEffect(() => subscribeToProfileChange(() => setIsSheetOpen(false)), []);

  return (
    <View
      style={[
        styles.bar,
        { height, backgroundColor: personalColors[profile.color] },
      ]}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.line, styles.name]}>
        <Icon name="circle-user-round" size={16} color="white" />
        <AppText
          aria-live="polite"
          variant="label"
          color="white"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.name}>
          {t('family.actingAs', { name: profile.displayName })}
        </AppText>
      </View>
      {canSwitch && (
        <Touchable
          aria-label={t('family.switchProfile')}
          onPress={() => setIsSheetOpen(true)}
          style={styles.switchButton}>
          <View style={styles.line}>
            <Icon
              name="arrow-left-right"
              size={isTextLarge ? 22 : 14}
              color="white"
            />
            {!isTextLarge && (
              <AppText
                variant="label"
                color="white"
                maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {t('family.switch')}
              </AppText>
            )}
          </View>
        </Touchable>
      )}
      <Sheet
        title={t('family.switchProfile')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}>
        <ProfileSwitcher />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  line: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flex: 1 },
  switchButton: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
});

export default ActingProfileFrame;
