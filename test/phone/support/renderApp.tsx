import { timeoutManager } from '@tanstack/react-query';
import {
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import WebSocket from 'ws';

import { subscribeToFrames } from '@/api/socket';
import BallfieldMap from '@/components/BallfieldMap';
import { SIGNED_OUT_SESSION } from '@/stores/session';
import type { Device } from '@/type/device';
import App from '../../../App';
import { API_URL } from './api';

configure({ asyncUtilTimeout: 30_000 });

// The cache's expiry timers must not keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

beforeEach(() => {
  // Replies of the real server arrive outside `act`.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  global.WebSocket = WebSocket;
  AppState.currentState = 'active';
});

function createTestDevice(user?: { id: string; token: string }) {
  const session = user && {
    ...SIGNED_OUT_SESSION,
    accountToken: user.token,
    ownProfileId: user.id,
  };
  return {
    notifications: {
      show: jest.fn(async () => {}),
      dismiss: jest.fn(async () => {}),
      dismissAll: jest.fn(async () => {}),
      onPress: jest.fn(() => () => {}),
    },
    permissions: {
      check: async () => 'granted',
      request: async () => 'granted',
      openSettings: jest.fn(),
    },
    location: { getCurrentPosition: jest.fn() },
    network: { onChange: () => () => {} },
    calendar: { saveEntry: jest.fn() },
    picker: {
      pickVideo: jest.fn(),
      pickPhoto: jest.fn(),
      pickScheduleFile: jest.fn(),
    },
    sharing: {
      shareLink: jest.fn(),
      shareTextFile: jest.fn(),
      shareViewImage: jest.fn(),
    },
    clipboard: { copyText: jest.fn() },
    secureStorage: {
      getItem: async () => (session ? JSON.stringify(session) : null),
      setItem: jest.fn(),
      removeItem: jest.fn(),
    },
    crashReporter: { reportError: jest.fn() },
    maps: { PinMap: BallfieldMap, openDirections: jest.fn() },
    getLanguage: () => 'en',
    clearCachedFiles: jest.fn(async () => {}),
  } satisfies Device;
}

/** Renders the whole app against the test server, signed in as `user` if given. Returns its stand-in device. */
export function renderApp(
  user?: { id: string; token: string },
  deviceOverrides: Partial<Device> = {},
) {
  const device = { ...createTestDevice(user), ...deviceOverrides };
  render(<App device={device} apiUrl={API_URL} />);
  return device;
}

/** The next `renderApp` starts as if a link to `path` had launched the app. */
export function setLaunchPath(path: string) {
  Linking.getInitialURL.mockResolvedValueOnce(`fullnine://${path}`);
}

/** A browser shows such strings, and a phone does not. */
export function listStringsOutsideText(node): string[] {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap(listStringsOutsideText);
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Call directly after `renderApp`. */
export async function waitForSocket() {
  const onReady = jest.fn();
  const unsubscribe = subscribeToFrames('ready', onReady);
  await waitFor(() => expect(onReady).toHaveBeenCalled());
  unsubscribe();
}
