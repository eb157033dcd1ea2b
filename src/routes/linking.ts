import type { LinkingOptions } from '@react-navigation/native';

import { stackRoutes } from '@/routes';
import { subscribeToLinks, takePendingLink } from '@/stores/pendingLink';
import type { StackParams } from '@/type/navigation';

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['fullnine://'],
  getInitialURL: takePendingLink,
  subscribe: subscribeToLinks,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Discover: '',
          MyEvents: 'my-events',
          Messages: 'messages',
          Profile: 'profile',
        },
      },
      ...Object.fromEntries(
        Object.entries(stackRoutes).map(([name, { path }]) => [name, path]),
      ),
    },
  },
};
