import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  BackHandler,
  Dimensions,
  KeyboardAvoidingView,
  Linking,
  Modal,
} from 'react-native';
import * as Permissions from 'react-native-permissions';
import { SEND_CHAT } from '~/protocol/chat';
import { PROTOCOL_VERSION } from '~/protocol/limits';
import type { HudRow } from '~/src/types/hud';
import { newMember, publishEvent, signUp } from '~/testing/people';
import { fromPage, launchAs, press, server, webView } from '~/testing/phone-app';
import { Visitor } from '~/testing/visitor';
import { HUD_TABLE } from './table';

const ROWS = [...HUD_TABLE];
const WINDOW = Dimensions.get('window');

beforeEach(() => Dimensions.set({ window: { ...WINDOW, width: 360, height: 640 } }));
afterEach(() => {
  (HUD_TABLE as HudRow[]).length = ROWS.length;
});

const button = (name: string) => screen.queryByRole('button', { name });

async function enter() {
  const host = await signUp(server);
  const event = await publishEvent(host);
  const guest = await newMember(server, event);
  await launchAs(guest, `foyer://join/${event.joinCode}`);
  await screen.findByRole('button', { name: 'Enter' });
  fromPage('ready', { protocol: PROTOCOL_VERSION });
  await press('Enter');
  await screen.findByText('Main hall · 1 person');
  return { host, event };
}

test('of seven buttons on a small phone, the last go to a menu that carries their badges', async () => {
  const onPress = jest.fn();
  const row = (caption: string, count: number): HudRow => ({
    place: 'dock',
    useControl: () => ({ icon: 'star', caption, count, onPress }),
  });
  const forHosts: HudRow = { ...row('Eighth', 9), permission: 'event.run' };
  (HUD_TABLE as HudRow[]).push(row('Sixth', 2), row('Seventh', 3), forHosts);
  await enter();
  for (const name of ['Unmute', 'Clap', 'Chat', 'People', 'Map'])
    expect(button(name)).toBeOnTheScreen();
  expect(button('Sixth')).toBeNull();
  expect(button('More: Sixth; Seventh')).toHaveTextContent('More 5');
  await press('More: Sixth; Seventh');
  expect(button('Unmute')).toBeOnTheScreen();
  expect(button('Eighth')).toBeNull();
  await press('Seventh');
  expect(onPress).toHaveBeenCalledTimes(1);

  act(() => Dimensions.set({ window: { ...WINDOW, width: 430 } }));
  await screen.findByRole('button', { name: 'Sixth' });
  expect(screen.queryByText(/^More/)).toBeNull();
});

test('a panel is in the tree, hides what is behind it, and answers Back and the escape gesture', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const moved = jest
    .spyOn(AccessibilityInfo, 'sendAccessibilityEvent')
    .mockImplementation(() => {});
  const focused = () => (moved.mock.lastCall?.[0] as any)?.props;
  await enter();
  await press('Chat');
  await screen.findByLabelText('Message');
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  const avoiding = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1)!;
  expect(avoiding.findAllByProps({ placeholder: 'Message everyone' })).not.toEqual([]);
  // Android has no `aria-modal`, so the layers behind must hide themselves.
  const layers = () =>
    screen.UNSAFE_root.findAll(
      ({ type, props }) =>
        typeof type === 'string' && props.collapsable === false && props['aria-hidden'],
    );
  await waitFor(() =>
    expect(
      layers().filter((layer) => layer.findAllByProps({ testID: 'web-view' }).length),
    ).not.toEqual([]),
  );
  expect(button('Map')).toBeNull();
  await waitFor(() => expect(focused()?.children.props.children).toBe('Chat'));

  act(() => expect((listen.mock.lastCall![1] as () => boolean)()).toBe(true));
  await press('Map');
  fireEvent(await screen.findByTestId('overlay'), 'accessibilityEscape');
  await waitFor(() => expect(focused().accessibilityLabel).toBe('Map'));
  expect(screen.getByTestId('web-view')).toBeOnTheScreen();
});

test('a link in a message opens in the phone’s browser', async () => {
  const { host, event } = await enter();
  const { live } = await Visitor.enter(host, event.id);
  await live.request(SEND_CHAT, {
    id: host.id,
    channel: 'event',
    body: '(https://example.com/a).',
  });
  live.close();
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await press('Chat, 1 unread');
  fireEvent.press(await screen.findByRole('link'));
  expect(open).toHaveBeenCalledWith('https://example.com/a');
});

test('a paused microphone says so, and can still be muted', async () => {
  jest.mocked(Permissions.request).mockResolvedValue('granted');
  await enter();
  await press('Unmute');
  const report = (microphone: string) =>
    fromPage('voiceState', { microphone, link: 'connected', soundBlocked: false });
  report('paused');
  await screen.findByText('Microphone paused');
  report('on');
  expect(screen.queryByText('Microphone paused')).toBeNull();
  report('paused');
  await press('Mute');
  expect(webView().props.posted.at(-1)).toEqual({ type: 'microphone', data: false });
});
