import type { ComponentType } from 'react';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AccountParams } from '@/type/navigation/account';
import type { ChatParams } from '@/type/navigation/chat';
import type { EventParams } from '@/type/navigation/events';
import type { HighlightParams } from '@/type/navigation/highlights';
import type { HostingParams } from '@/type/navigation/hosting';
import type { NotificationParams } from '@/type/navigation/notifications';
import type { PeopleParams } from '@/type/navigation/people';
import type { SafetyParams } from '@/type/navigation/safety';
import type { SharingParams } from '@/type/navigation/sharing';

export type TabParams = {
  Discover: undefined;
  MyEvents: undefined;
  Messages: undefined;
  Profile: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AccountParams &
  ChatParams &
  EventParams &
  HighlightParams &
  HostingParams &
  NotificationParams &
  PeopleParams &
  SafetyParams &
  SharingParams;

export type PageName = keyof StackParams;

export type PageProps<Name extends PageName> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type RouteGroup = {
  [Name in PageName]?: {
    component: ComponentType<PageProps<Name>>;
    /** Link pattern, such as `events/:eventId`. Other params go in the query string. */
    path: string;
    /** A form slides in from below. */
    isForm?: boolean;
    options?: NativeStackNavigationOptions;
  };
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
