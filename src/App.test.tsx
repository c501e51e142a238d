import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Keychain from 'react-native-keychain';
import * as Permissions from 'react-native-permissions';
import { PROTOCOL_VERSION } from '~/protocol/limits';
import { newEmail, publishEvent, signUp } from '~/testing/people';
import {
  fromPage,
  KEYCHAIN,
  launch,
  launchAs,
  press,
  server,
  storage,
  type,
  webView,
} from '~/testing/phone-app';
import { signInCalls, wrong } from '~/testing/sign-in';

const posted = (type: string) =>
  webView().props.posted.flatMap((message: any) => (message.type === type ? [message.data] : []));
const pageStarts = () => fromPage('ready', { protocol: PROTOCOL_VERSION });

async function openLobby() {
  const host = await signUp(server);
  const event = await publishEvent(host);
  const guest = await signUp(server);
  await launchAs(guest, `foyer://join/${event.joinCode}`);
  await screen.findByRole('button', { name: 'Enter' });
  return { host, guest, event };
}

test('a deep link fills in the server, and leads through sign-in to the lobby', async () => {
  const event = await publishEvent(await signUp(server));
  const email = newEmail();
  launch(`foyer://join/${event.joinCode}?server=${encodeURIComponent(server.url)}`);
  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue(server.url);
  await type('Email', email);
  await press('Send code');
  await type('Six-digit code', await server.codes.take(email));
  await press('Sign in');
  await type('Your name', 'Ana');
  await press('Save');
  await screen.findByRole('button', { name: 'Enter' });

  const { password } = (await Keychain.getGenericPassword(KEYCHAIN)) as Keychain.UserCredentials;
  const stored = JSON.stringify(await storage.getMany(await storage.getAllKeys()));
  expect(stored).not.toContain(JSON.parse(password).refreshToken);

  screen.unmount();
  launch();
  await screen.findByText(event.title);
  await press('Profile');
  await press('Sign out');
  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue(server.url);
  expect(await Keychain.getGenericPassword(KEYCHAIN)).toBe(false);
});

async function askForCode(email: string) {
  await type('Server address', server.url);
  await type('Email', email);
  await press('Send code');
}

test('someone who is locked out pastes the link, and goes on to the waiting event', async () => {
  const event = await publishEvent(await signUp(server));
  const { email } = await signUp(server);
  const { verify, codeFor } = signInCalls(server);
  for (let count = 0; count < 5; count++)
    await codeFor(email).then((code) => verify(email, wrong(code)));
  launch(`foyer://join/${event.joinCode}`);
  await askForCode(email);
  await screen.findByText(/Too many codes were asked for this address/);
  await press('Paste the link instead');
  await type('Sign-in link', 'https://example.com/sign-in');
  await press('Continue');
  await screen.findByText('Paste the whole link from the mail');
  await type('Sign-in link', await server.codes.takeLink(email));
  await press('Continue');
  await screen.findByText(`This link signs you in as ${email}.`);
  await press('Sign in');
  await screen.findByRole('button', { name: 'Enter' });
});

test('with storage that fails, signing in and out work for this launch', async () => {
  const broken = () => Promise.reject(new Error('Broken'));
  const spies = [
    jest.spyOn(console, 'warn').mockImplementation(),
    ...(['getItem', 'setItem', 'removeItem', 'getAllKeys'] as const).map((name) =>
      jest.spyOn(storage, name).mockImplementation(broken),
    ),
  ];
  try {
    const { email } = await signUp(server);
    launch();
    await askForCode(email);
    await type('Six-digit code', await server.codes.take(email));
    await press('Sign in');
    await press('Profile');
    await press('Sign out');
    expect(await screen.findByLabelText('Server address')).toHaveDisplayValue(server.url);
    expect(console.warn).toHaveBeenCalledWith(
      'Could not store on this device:',
      new Error('Broken'),
    );
  } finally {
    for (const spy of spies) spy.mockRestore();
  }
});

test('a link to another server is not followed while signed in', async () => {
  const user = await signUp(server);
  const event = await publishEvent(await signUp(server));
  await launchAs(user, `foyer://join/${event.joinCode}?server=http://127.0.0.1:1`);
  await screen.findByText('This event is on another server');
  expect((await user.api.events()).items).toEqual([]);
  await press('Sign out and switch');
  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue('http://127.0.0.1:1');
});

test('a killed WebView is rebuilt with the room, and the host’s mute holds', async () => {
  const { host, guest, event } = await openLobby();
  pageStarts();
  fireEvent.press(screen.getByRole('switch', { name: 'Enter with microphone on' }));
  await press('Enter');
  await waitFor(() => expect(posted('redirect')).toHaveLength(1));
  expect(posted('microphone')).toEqual([true]);

  for (const death of ['contentProcessDidTerminate', 'renderProcessGone']) {
    fireEvent(webView(), death);
    expect(webView().props.posted).toEqual([]);
    pageStarts();
    await waitFor(() => expect(posted('redirect')).toHaveLength(1));
    expect(posted('event')).toEqual([{ title: event.title, scenarioId: event.scenarioId }]);
    expect(posted('microphone')).toEqual([true]);
  }

  await host.api.updatePerson(event.id, guest.id, { muted: true });
  await screen.findByText('The host muted you');
  await host.api.updatePerson(event.id, guest.id, { muted: false });
  await screen.findByRole('button', { name: 'Unmute' });
  expect(posted('microphone')).toEqual([true, false]);

  fromPage('tap', host.id);
  await screen.findByRole('heading', { name: host.name });
  expect(posted('controls')).toEqual([true, false]);
});

test('the venue freezes when the phone loses its network, and comes back with it', async () => {
  await openLobby();
  pageStarts();
  await press('Enter');
  await waitFor(() => expect(posted('redirect')).toHaveLength(1));
  const report = jest.mocked(NetInfo.addEventListener).mock.lastCall![0];
  act(() => report({ isConnected: false } as never));
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  expect(posted('freeze')).toHaveLength(1);
  act(() => report({ isConnected: true } as never));
  await waitFor(() => expect(posted('redirect')).toHaveLength(2));
});

test('a blocked microphone means listen-only, with a way to the settings', async () => {
  jest.mocked(Permissions.check).mockResolvedValueOnce('blocked');
  jest.mocked(Permissions.request).mockResolvedValueOnce('blocked');
  await openLobby();
  pageStarts();
  await press('Enter');
  await press('Unmute');
  await press('Settings');
  expect(screen.getByText('Listen-only')).toBeOnTheScreen();
  expect(Permissions.openSettings).toHaveBeenCalledWith('application');
  expect(posted('microphone')).toEqual([false]);
});

test('a 3D page of another version asks for an update', async () => {
  await openLobby();
  fromPage('ready', { protocol: PROTOCOL_VERSION + 1 });
  expect(await screen.findByText('Foyer needs an update')).toBeOnTheScreen();
});
