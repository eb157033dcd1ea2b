import type { ComponentType } from 'react';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AccountParams } from './account';
import type { ChatParams } from './chat';
import type { EventParams } from './events';
import type { HighlightParams } from './highlights';
import type { HostingParams } from './hosting';
import type { NotificationParams } from './notifications';
import type { PeopleParams } from './people';
import type { SafetyParams } from './safety';
import type { SharingParams } from './sharing';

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
