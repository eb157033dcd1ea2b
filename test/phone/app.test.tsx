import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { getGenericPassword } from 'react-native-keychain';

import { stackRoutes } from '@/routes';
import { getQueryClient } from '@/stores/queryCaches';
import { name as appName } from '../../app.json';
import { requireSuccess } from '../server/support/apiClient';
import { createTryout, createUser, HOME, readSignInCode } from './support/api';
import { createChatEmitter } from './support/chatEmitter';
import {
  fillField,
  listStringsOutsideText,
  pressControl,
  renderApp,
  setLaunchPath,
  waitForSocket,
} from './support/renderApp';

test('the release entry boots to Welcome with the real adapters', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [name, getRootComponent] = registerComponent.mock.lastCall;
  const Root = getRootComponent();
  render(<Root />);

  expect(
    await screen.findByRole('button', { name: 'Create account' }),
  ).toBeVisible();
  expect(name).toBe(appName);
  expect(getGenericPassword).toHaveBeenCalled();
});

describe('the main job', () => {
  test('a coach posts a tryout', async () => {
    const coach = await createUser();
    renderApp(coach);

    await pressControl('button', 'Create event');
    await pressControl('radio', 'Tryout');
    await fillField('Title', 'Hawks tryout');
    await pressControl('button', /^Place:/);
    fireEvent.changeText(await screen.findByRole('searchbox'), HOME.name);
    await pressControl('button', new RegExp(`^${HOME.name}`));
    await pressControl('button', 'Save');

    expect(
      await screen.findByRole('heading', { name: 'Hawks tryout' }),
    ).toBeVisible();
    expect((await coach.get('/me/events?as=hosting')).body.items).toMatchObject(
      [{ title: 'Hawks tryout', type: 'tryout', status: 'open' }],
    );
  });

  test('a nearby player is alerted, taps the notification and joins', async () => {
    const coach = await createUser();
    const player = await createUser({ age: 15 });
    const { notifications } = renderApp(player);
    await waitForSocket();

    const event = await createTryout(coach);
    await waitFor(() => expect(notifications.show).toHaveBeenCalledTimes(1));
    const [payload] = notifications.show.mock.lastCall;
    const [reportPress] = notifications.onPress.mock.lastCall;
    await act(async () => reportPress(payload.data));
    await pressControl('button', 'Join');

    expect(await screen.findByRole('button', { name: 'Leave' })).toBeVisible();
    expect(
      (await coach.get(`/events/${event.id}/attendees`)).body.items,
    ).toMatchObject([{ userId: player.id }]);
  });
});

test('a link that is opened while signed out shows its event after sign-in', async () => {
  const player = await createUser({ age: 15 });
  const event = await createTryout(await createUser(), {
    title: 'Linked tryout',
  });
  setLaunchPath(`events/${event.id}`);
  renderApp();

  await fillField('Email', player.email);
  await pressControl('button', 'Sign in');
  await screen.findByLabelText('Code');
  await fillField('Code', await readSignInCode(player.email));

  expect(
    await screen.findByRole('heading', { name: 'Linked tryout' }),
  ).toBeVisible();
});

test('an error while rendering reaches the crash reporter', async () => {
  const coach = await createUser();
  const error = new Error('map failed');
  const reportError = jest.fn();
  const PinMap = () => {
    throw error;
  };
  // React logs each error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation();
  setLaunchPath(`events/${(await createTryout(coach)).id}`);
  renderApp(coach, {
    crashReporter: { reportError },
    maps: { PinMap, openDirections: jest.fn() },
  });

  await waitFor(() =>
    expect(reportError).toHaveBeenCalledWith(
      error,
      expect.stringContaining('PinMap'),
    ),
  );
  logError.mockRestore();
});

describe('each page renders without an error', () => {
  const TAB_PATHS = ['my-events', 'messages', 'profile'];
  let coach;
  let idsByParam;

  beforeAll(async () => {
    coach = await createUser();
    const player = await createUser({ age: 25 });
    const event = await createTryout(coach, { type: 'sub_needed' });
    await requireSuccess(player.post(`/events/${event.id}/join`));
    const conversation = await requireSuccess(
      coach.post('/conversations', { withUserId: player.id }),
    );
    idsByParam = {
      eventId: event.id,
      conversationId: conversation.id,
      userId: player.id,
    };
  });

  test.each([
    ...TAB_PATHS,
    ...Object.values(stackRoutes).map(route => route.path),
  ])('%s', async path => {
    // A parameter is either an id or a list of choices, as in `:list(followers|following)`.
    setLaunchPath(
      path.replace(
        /:(\w+)(?:\((\w+).*?\))?/g,
        (_match, name, firstChoice) =>
          firstChoice ?? idsByParam[name] ?? idsByParam.userId,
      ),
    );
    const { crashReporter } = renderApp(coach);
    await waitForSocket();
    await waitFor(() => expect(getQueryClient(coach.id).isFetching()).toBe(0));

    expect(crashReporter.reportError).not.toHaveBeenCalled();
    expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
  });
});

describe('a thread on the in-memory chat emitter', () => {
  async function openThread() {
    const user = await createUser();
    const otherUser = await createUser();
    const { id: conversationId } = await requireSuccess(
      user.post('/conversations', { withUserId: otherUser.id }),
    );
    const chat = createChatEmitter(user.id);
    global.WebSocket = chat.Socket;
    setLaunchPath(`conversations/${conversationId}`);
    renderApp(user);
    await screen.findByText(/^Say hello/);
    return { chat, conversationId, user, otherUser };
  }

  test('shows a message as sent, then as read', async () => {
    const { chat, otherUser } = await openThread();
    await fillField('Message', 'Hi');
    await pressControl('button', 'Send');
    await screen.findByText(/\bSent$/);

    act(() => chat.markRead(otherUser.id, chat.messages[0].id));
    expect(await screen.findByText(/\bRead$/)).toBeVisible();
  });

  test('shows an incoming message and reports it as read', async () => {
    const { chat, conversationId, user, otherUser } = await openThread();
    act(() => chat.sendMessage(otherUser.id, conversationId, 'Can you catch?'));

    expect(await screen.findByText('Can you catch?')).toBeVisible();
    await waitFor(() => expect(chat.messages[0].readBy).toContain(user.id));
  });
});
