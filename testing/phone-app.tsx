import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import * as Keychain from 'react-native-keychain';
import { App } from '~/src/App';
import type { User } from './people';
import { ServerProcess } from './server-process';

// For Jest: the phone's own files against the real server. Only native code is stood in for.
configure({ asyncUtilTimeout: 15_000 });
export const KEYCHAIN = { service: 'foyer.tokens' };
export const storage = createAsyncStorage('foyer');
export let server: ServerProcess;

beforeAll(async () => {
  server = await ServerProcess.start();
});
afterAll(() => server.stop());
beforeEach(async () => {
  // A real server answers when it will, so its updates cannot be wrapped in `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await storage.clear();
  await Keychain.resetGenericPassword(KEYCHAIN);
});

export const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));
export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export function launch(link: string | null = null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
  render(<App />);
}

export async function launchAs(user: User, link?: string) {
  await storage.setItem('foyer.server', server.url);
  await Keychain.setGenericPassword(server.url, JSON.stringify(user.api.tokens.get()), KEYCHAIN);
  launch(link);
}

export const webView = () => screen.getByTestId('web-view', { includeHiddenElements: true });
export const fromPage = (type: string, data: unknown) =>
  void fireEvent(webView(), 'message', {
    nativeEvent: { url: `${server.url}/world/`, data: JSON.stringify({ type, data }) },
  });
