import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { PermissionsAndroid, Platform } from 'react-native';
import * as Permissions from 'react-native-permissions';
import { askForLocalNetwork } from './localNetworkPermission';
import { askForMicrophone } from './microphonePermission';

const onAndroid = (permission: string) =>
  Platform.OS === 'android' ? [[`android.permission.${permission}`]] : [];
const runOnSdk = (sdk: number) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(sdk);
const connectBy = (type: string) => jest.mocked(NetInfo.fetch).mockResolvedValue({ type } as any);
const granted = jest.spyOn(PermissionsAndroid, 'check');
const asked = jest.spyOn(PermissionsAndroid, 'request');

beforeEach(async () => {
  await createAsyncStorage('foyer').clear();
  runOnSdk(37);
  connectBy('wifi');
  granted.mockResolvedValue(false);
  asked.mockReset().mockResolvedValue('denied');
});

describe('earphones', () => {
  test('are asked for once, with the microphone, and a refusal leaves that open', async () => {
    expect([await askForMicrophone(), await askForMicrophone()]).toEqual([true, true]);
    expect(asked.mock.calls).toEqual(onAndroid('BLUETOOTH_CONNECT'));
  });

  test('leave the microphone open when the question cannot be shown', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    asked.mockRejectedValue(new Error('Not attached to an Activity'));
    expect(await askForMicrophone()).toBe(true);
  });

  test('are not asked for without a microphone, or before Android 12', async () => {
    jest.mocked(Permissions.request).mockResolvedValueOnce('blocked');
    expect(await askForMicrophone()).toBe(false);
    runOnSdk(30);
    expect(await askForMicrophone()).toBe(true);
    expect(asked).not.toHaveBeenCalled();
  });
});

describe('the local network', () => {
  let server: Server;
  afterEach(() => server.close().closeAllConnections());
  async function serve(listener: RequestListener) {
    await new Promise<void>((ready) => {
      server = createServer(listener).listen(0, '127.0.0.1', ready);
    });
    return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  }
  const hangUp: RequestListener = (request) => request.socket.destroy();

  test.each([
    ['cuts the connection', hangUp],
    ['stays silent', () => undefined],
  ])('is asked for when the way to the server %s', async (_, listener) => {
    await askForLocalNetwork(await serve(listener));
    expect(asked.mock.calls).toEqual(onAndroid('ACCESS_LOCAL_NETWORK'));
  });

  test('is not asked for when the server answers', async () => {
    await askForLocalNetwork(await serve((_, response) => response.end()));
    expect(asked).not.toHaveBeenCalled();
  });

  test.each([
    ['before Android 17', () => runOnSdk(36)],
    ['offline', () => connectBy('none')],
    ['on mobile data', () => connectBy('cellular')],
    ['once it is granted', () => granted.mockResolvedValue(true)],
  ])('is not asked for %s', async (_, arrange) => {
    arrange();
    await askForLocalNetwork(await serve(hangUp));
    expect(asked).not.toHaveBeenCalled();
  });
});
