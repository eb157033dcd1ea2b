import type { ReactElement } from 'react';
import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';

import ProfileScope, { renderInProfileScope } from '@/components/ProfileScope';
import TabBar from '@/components/TabBar';
import Discover from '@/pages/Discover';
import Messages from '@/pages/Messages';
import MyEvents from '@/pages/MyEvents';
import Profile from '@/pages/Profile';
import type { TabParams } from '@/type/navigation';

const Tab = createBottomTabNavigator<TabParams>();

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={renderScopedTabBar}
      screenLayout={renderInProfileScope}
      screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Discover" component={Discover} />
      <Tab.Screen name="MyEvents" component={MyEvents} />
      <Tab.Screen name="Messages" component={Messages} />
      <Tab.Screen name="Profile" component={Profile} />
    </Tab.Navigator>
  );
}

function renderScopedTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <ProfileScope>
      <TabBar {...props} />
    </ProfileScope>
  );
}

export default Tabs;
