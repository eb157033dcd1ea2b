import { createRoot } from 'react-dom/client';

import { subscribeToSignOut } from '@/stores/session';
import App from '../../App';
import { createLocalPushGateway } from '../localPushGateway';
import './app.css';
import { createBrowserDevice } from './device';

export function mountApp(): void {
  const appElement = document.getElementById('app') as HTMLElement;
  const device = {
    ...createBrowserDevice(),
    pushGateway: createLocalPushGateway(),
  };
  // The next person to sign in starts on Discover, whatever the address bar held.
  subscribeToSignOut(() => history.replaceState(null, '', '/'));
  createRoot(appElement).render(
    <App device={device} apiUrl={`${location.origin}/api`} />,
  );
}
