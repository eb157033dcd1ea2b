import type { JSX } from 'react';
import { AppRegistry } from 'react-native';

import { createPhoneDevice } from '@/native';
import { settings } from '@/native/settings';
import App from '../../App';
import { name } from '../../app.json';
import { createLocalPushGateway } from '../localPushGateway';

const device = {
  ...createPhoneDevice(),
  pushGateway: createLocalPushGateway(),
};

function DevRoot(): JSX.Element {
  return <App device={device} apiUrl={settings.apiUrl} />;
}

AppRegistry.registerComponent(name, () => DevRoot);
