import { AppRegistry } from 'react-native';

import { createPhoneDevice } from '@/native';
import { settings } from '@/native/settings';
import App from './App';
import { name } from './app.json';

const device = createPhoneDevice();

function Root() {
  return <App device={device} apiUrl={settings.apiUrl} />;
}

AppRegistry.registerComponent(name, () => Root);
