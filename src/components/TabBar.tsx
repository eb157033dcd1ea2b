import { useContext, type ReactElement } from 'react';
import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import type { IconName } from '@/assets/svg';
import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { useUnreadMessageCount } from '@/hooks/chat';
import { colors, radii, shadows, sizes, spacing } from '@/style/theme';
import type { TabParams } from '@/type/navigation';

type TabName = keyof TabParams;

const TAB_ICONS: Record<TabName, IconName> = {
  Discover: 'compass',
  MyEvents: 'calendar-days',
  Messages: 'message-circle',
  Profile: 'circle-user-round',
};
/** How far the disc rises above the bar. */
const DISC_OVERHANG = 22;
/** The longest label fills its tab on a window this wide, at a font scale of 1. */
const LABEL_FIT_WIDTH = 320;
const DISC_PRESSED_SCALE = 0.86;
const DISC_SPRING = { damping: 9, stiffness: 320, mass: 0.6 };

function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const unreadMessageCount = useUnreadMessageCount();

  const tabs = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      name={route.name as TabName}
      isSelected={index === state.index}
      unreadCount={route.name === 'Messages' ? unreadMessageCount : 0}
      onPress={() => {
        navigation.emit({
          type: 'tabPress',
          target: route.key,
          canPreventDefault: true,
        });
        navigation.navigate(route.name);
      }}
    />
  ));

  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={styles.container}>
      <View
        role="tablist"
        style={[
          styles.bar,
          { paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.sm) },
        ]}>
        {tabs.slice(0, 2)}
        <View style={styles.discSpace} />
        {tabs.slice(2)}
      </View>
      <CreateEventDisc onPress={() => navigation.navigate('EventForm')} />
    </View>
  );
}

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  unreadCount: number;
  onPress: () => void;
}

function TabButton({
  name,
  isSelected,
  unreadCount,
  onPress,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const label = t(`app.tabs.${name}`);
  const color = isSelected ? 'deepGreen' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        unreadCount > 0
          ? t('app.tabWithUnread', { tab: label, unreadCount })
          : label
      }
      onPress={onPress}
      style={styles.tab}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon name={TAB_ICONS[name]} size={22} color={color} />
      </View>
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={Math.max(1, width / LABEL_FIT_WIDTH)}>
        {label}
      </AppText>
      <Badge count={unreadCount} style={styles.badge} />
    </Touchable>
  );
}

function CreateEventDisc({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return (
    <Pressable
      role="button"
      aria-label={t('app.createEvent')}
      onPress={onPress}
      onPressIn={() => scale.set(withSpring(DISC_PRESSED_SCALE, DISC_SPRING))}
      onPressOut={() => scale.set(withSpring(1, DISC_SPRING))}
      style={styles.discTarget}>
      <Animated.View style={[styles.disc, scaleStyle]}>
        <Icon name="plus" size={30} />
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: DISC_OVERHANG,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.white,
    boxShadow: shadows.bar,
  },
  tab: { flex: 1, alignItems: 'center', paddingTop: spacing.sm },
  pill: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedPill: { borderRadius: radii.pill, backgroundColor: colors.tint },
  badge: { position: 'absolute', top: 6, left: '50%', marginLeft: spacing.xs },
  discSpace: { width: '17%' },
  discTarget: { position: 'absolute', top: 0, alignSelf: 'center' },
  disc: {
    width: sizes.disc,
    height: sizes.disc,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.grass,
    boxShadow: shadows.card,
  },
});

export default TabBar;
